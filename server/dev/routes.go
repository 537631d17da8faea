package main

import (
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/model"
)

// devRoutes lets end-to-end tests read the recorders and arrange what the API cannot.
type devRoutes struct {
	dependencies app.Dependencies
	pushes       *standin.PushRecorder
	mails        *standin.MailRecorder
	demoTimeZone model.TimeZone
}

// mount serves /dev/ to loopback clients. Any other request goes to next.
func (r *devRoutes) mount(next http.Handler) http.Handler {
	engine := gin.New()
	engine.GET("/dev/pushes", r.listPushes)
	engine.GET("/dev/mails", r.listMails)
	engine.POST("/dev/invites/:code/expire", r.expireInvite)
	engine.POST("/dev/demo-households", r.copyDemoHousehold)

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if strings.HasPrefix(request.URL.Path, "/dev/") && isLoopbackClient(request) {
			engine.ServeHTTP(writer, request)
		} else {
			next.ServeHTTP(writer, request)
		}
	})
}

func isLoopbackClient(request *http.Request) bool {
	client, err := netip.ParseAddrPort(request.RemoteAddr)
	return err == nil && client.Addr().IsLoopback()
}

func (r *devRoutes) listPushes(c *gin.Context) {
	userID, err := uuid.Parse(c.DefaultQuery("userId", uuid.Nil.String()))
	if err != nil {
		c.JSON(http.StatusBadRequest, api.APIError{Code: api.ErrorCodeValidationFailed, Message: "userId must be a UUID"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"items": r.pushes.List(userID)})
}

func (r *devRoutes) listMails(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"items": r.mails.List(strings.ToLower(c.Query("to")))})
}

func (r *devRoutes) expireInvite(c *gin.Context) {
	result := r.dependencies.DB.WithContext(c.Request.Context()).Model(&model.Household{}).
		Where("invite_code = ?", c.Param("code")).
		Update("invite_expires_at", r.dependencies.Clock.Now().Add(-time.Minute))
	switch {
	case result.Error != nil:
		c.JSON(http.StatusInternalServerError, api.APIError{Code: api.ErrorCodeInternal, Message: result.Error.Error()})
	case result.RowsAffected == 0:
		c.JSON(http.StatusNotFound, api.APIError{Code: api.ErrorCodeInviteNotFound, Message: "no household has this invite code"})
	default:
		c.Status(http.StatusNoContent)
	}
}
