package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"evenkeep/server/api"
)

// GetPreview returns the figures that settling the period would use.
func (c *Client) GetPreview(periodID uuid.UUID) api.SettlementPreview {
	c.t.Helper()
	return Decode[api.SettlementPreview](c.Get("/periods/"+periodID.String()+"/preview"), http.StatusOK)
}

// BuildSettleRequest returns the request that splits 200,000 by incomes of 300,000 and 200,000,
// with the period's present earnings and essential costs.
func (c *Client) BuildSettleRequest(periodID uuid.UUID) api.SettleRequest {
	c.t.Helper()
	preview := c.GetPreview(periodID)
	return api.SettleRequest{
		Total: 200_000,
		In1:   300_000,
		In2:   200_000,
		Hw1:   preview.Hw1,
		Hw2:   preview.Hw2,
		Pay1:  preview.Pay1,
		Pay2:  preview.Pay2,
	}
}

// SendSettleRequest sends a confirmation of the period.
func (c *Client) SendSettleRequest(periodID uuid.UUID, request api.SettleRequest) *Response {
	c.t.Helper()
	return c.Post("/periods/"+periodID.String()+"/settle", request)
}

// SettlePeriod confirms the request from BuildSettleRequest, after applying edits to it.
func (c *Client) SettlePeriod(periodID uuid.UUID, edits ...func(*api.SettleRequest)) api.Settlement {
	c.t.Helper()
	request := c.BuildSettleRequest(periodID)
	for _, edit := range edits {
		edit(&request)
	}
	return Decode[api.Settlement](c.SendSettleRequest(periodID, request), http.StatusCreated)
}

// GetSettlement returns a settlement that the user is a party to.
func (c *Client) GetSettlement(id uuid.UUID) api.Settlement {
	c.t.Helper()
	return Decode[api.Settlement](c.Get("/settlements/"+id.String()), http.StatusOK)
}

// ListSettlements returns the first page of History.
func (c *Client) ListSettlements() api.SettlementList {
	c.t.Helper()
	return Decode[api.SettlementList](c.Get("/settlements"), http.StatusOK)
}

// SetPaid sends the user's paid mark.
func (c *Client) SetPaid(settlementID uuid.UUID, paid bool) *Response {
	c.t.Helper()
	return c.Put("/settlements/"+settlementID.String()+"/paid", api.SettlementPaidRequest{Paid: paid})
}

// RequestReopen sends a request to reopen a settlement.
func (c *Client) RequestReopen(settlementID uuid.UUID) *Response {
	c.t.Helper()
	return c.Post("/settlements/"+settlementID.String()+"/reopen-request", nil)
}

// DismissReopenRequest declines or withdraws a request to reopen.
func (c *Client) DismissReopenRequest(settlementID uuid.UUID) *Response {
	c.t.Helper()
	return c.Delete("/settlements/"+settlementID.String()+"/reopen-request", nil)
}

// ApproveReopenRequest sends the approval of a request to reopen.
func (c *Client) ApproveReopenRequest(settlementID uuid.UUID) *Response {
	c.t.Helper()
	return c.Post("/settlements/"+settlementID.String()+"/reopen-request/approve", nil)
}

// ReopenSettlement asks to reopen a settlement, and has partner approve.
func (c *Client) ReopenSettlement(settlementID uuid.UUID, partner *Client) {
	c.t.Helper()
	c.RequestReopen(settlementID).RequireStatus(http.StatusOK)
	partner.ApproveReopenRequest(settlementID).RequireStatus(http.StatusOK)
}
