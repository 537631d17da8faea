package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"golang.org/x/text/currency"

	"evenkeep/server/api"
	"evenkeep/server/dev/demo"
	"evenkeep/server/internal/model"
)

// demoEmails are the logins that the app's dev entry offers.
var demoEmails = [2]string{"mia@example.com", "ken@example.com"}

type demoHouseholdRequest struct {
	Locale   api.Locale `json:"locale" binding:"oneof=en ja"`
	Currency string     `json:"currency" binding:"iso4217"`
}

var defaultDemoRequest = demoHouseholdRequest{Locale: api.LocaleEn, Currency: "USD"}

// seedDemoHousehold creates the household of demoEmails, unless one of them has an account.
func (r *devRoutes) seedDemoHousehold(ctx context.Context) error {
	var userCount int64
	err := r.dependencies.DB.WithContext(ctx).Model(&model.User{}).Where("email IN ?", demoEmails[:]).Count(&userCount).Error
	if err == nil && userCount == 0 {
		_, err = r.createDemoHousehold(ctx, demoEmails, defaultDemoRequest)
	}
	if err != nil {
		return fmt.Errorf("seed demo household: %w", err)
	}
	return nil
}

// copyDemoHousehold creates a private copy, which one end-to-end test can change freely.
func (r *devRoutes) copyDemoHousehold(c *gin.Context) {
	request := defaultDemoRequest
	if err := c.ShouldBindJSON(&request); err != nil && !errors.Is(err, io.EOF) {
		c.JSON(http.StatusBadRequest, api.APIError{Code: api.ErrorCodeValidationFailed, Message: err.Error()})
		return
	}
	suffix := uuid.NewString()[:8]
	emails := [2]string{"mia." + suffix + "@example.com", "ken." + suffix + "@example.com"}
	users, err := r.createDemoHousehold(c.Request.Context(), emails, request)
	if err != nil {
		c.JSON(http.StatusInternalServerError, api.APIError{Code: api.ErrorCodeInternal, Message: err.Error()})
		return
	}

	var members []gin.H
	for _, user := range users {
		members = append(members, gin.H{"email": user.Email, "userId": user.ID, "displayName": user.DisplayName})
	}
	c.JSON(http.StatusCreated, gin.H{"password": demo.Password, "members": members})
}

func (r *devRoutes) createDemoHousehold(ctx context.Context, emails [2]string, request demoHouseholdRequest) ([2]api.User, error) {
	unit, err := currency.ParseISO(request.Currency)
	if err != nil {
		return [2]api.User{}, fmt.Errorf("parse currency %q: %w", request.Currency, err)
	}
	currencyDigits, _ := currency.Standard.Rounding(unit)
	return demo.CreateHousehold(ctx, r.dependencies, demo.Options{
		Emails:         emails,
		Locale:         request.Locale,
		Currency:       request.Currency,
		CurrencyDigits: currencyDigits,
		TimeZone:       r.demoTimeZone,
	})
}
