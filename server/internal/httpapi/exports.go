package httpapi

import (
	"context"
	"io"
	"net/http"

	"evenkeep/server/api"
)

// csvStream is a response that writes its body while it is being sent. If it fails after the first
// byte, writeError breaks the connection, so that a partial file cannot pass for a whole one.
type csvStream func(output io.Writer) error

func (h *handlers) ExportEntries(c context.Context, _ api.ExportEntriesRequestObject) (api.ExportEntriesResponseObject, error) {
	ctx, caller := getCaller(c)
	return csvStream(func(output io.Writer) error {
		return h.Exports.WriteEntries(ctx, caller.Scope, caller.Locale, output)
	}), nil
}

func (h *handlers) ExportSettlements(c context.Context, _ api.ExportSettlementsRequestObject) (api.ExportSettlementsResponseObject, error) {
	ctx, caller := getCaller(c)
	return csvStream(func(output io.Writer) error {
		return h.Exports.WriteSettlements(ctx, caller.Scope, caller.Locale, output)
	}), nil
}

func (write csvStream) VisitExportEntriesResponse(w http.ResponseWriter) error {
	return write.send(w)
}

func (write csvStream) VisitExportSettlementsResponse(w http.ResponseWriter) error {
	return write.send(w)
}

func (write csvStream) send(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	return write(w)
}
