package export_test

import (
	"errors"
	"io"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/model"
)

// longEntryCount takes three pages.
const longEntryCount = 1_200

// createLongHistory returns a member with longEntryCount entries that all have the same doneAt.
func createLongHistory(t *testing.T, server *apitest.Server) *apitest.Client {
	t.Helper()
	mia := server.CreateLoneMember()
	var original model.Entry
	require.NoError(t, server.DB.Take(&original, "id = ?", mia.LogChore("Dishes", 1).ID).Error)
	copies := slices.Repeat([]model.Entry{original}, longEntryCount-1)
	for index := range copies {
		copies[index].ID = uuid.New()
	}
	require.NoError(t, server.DB.Create(&copies).Error)
	return mia
}

// failPage makes the query for one page of entries fail.
func failPage(t *testing.T, server *apitest.Server, failingPageNumber int32) {
	t.Helper()
	var pageNumber atomic.Int32
	require.NoError(t, server.DB.Callback().Query().Before("gorm:query").Register("test:fail_page", func(query *gorm.DB) {
		if query.Statement.Table == "entries" && pageNumber.Add(1) == failingPageNumber {
			_ = query.AddError(errors.New("injected failure"))
		}
	}))
}

func TestLongExportHoldsEveryEntryOnce(t *testing.T) {
	t.Parallel()
	mia := createLongHistory(t, apitest.NewServer(t))

	assert.Len(t, downloadRows(t, mia, entriesPath)[1:], longEntryCount)
}

func TestExportOutlastsTheRequestTimeout(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := createLongHistory(t, server)
	client := server.StartInstance(func(dependencies *app.Dependencies) {
		dependencies.Config.RequestTimeout = time.Nanosecond
	}).NewClient()
	client.Token = mia.Token
	client.Get("/account").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Len(t, downloadRows(t, client, entriesPath)[1:], longEntryCount)
}

func TestExportThatFailsAtOnceAnswersWithAnError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	failPage(t, server, 1)

	mia.Get(entriesPath).RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestExportThatFailsMidwayBreaksTheDownload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := createLongHistory(t, server)
	failPage(t, server, 2)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+entriesPath, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+mia.Token)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	partialBody, err := io.ReadAll(response.Body)
	assert.NotEmpty(t, partialBody, "the first page is sent before the second is read")
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
