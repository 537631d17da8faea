package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// malformedBodies are refused by every route that takes a body.
var malformedBodies = map[string]string{
	"empty":           "",
	"truncated":       `{"email": "mia`,
	"two values":      "{} {}",
	"form encoded":    "email=mia",
	"invalid UTF-8":   "{\"\xff\": 1}",
	"number overflow": `{"total": 1e999}`,
	"deeply nested":   strings.Repeat("[", 30_000) + strings.Repeat("]", 30_000),
}

// badInputTest sends requests for a household that has one of every resource.
type badInputTest struct {
	server    *apitest.Server
	household privateHousehold
}

func startBadInputTest(t *testing.T) (test badInputTest, assertNothingStored func()) {
	t.Helper()
	server := apitest.NewServer(t)
	test = badInputTest{server: server, household: createPrivateHousehold(t, server)}
	rowsBefore := server.DumpDatabase()
	server.Events.Take()
	return test, func() {
		assert.Equal(t, rowsBefore, server.DumpDatabase())
		assert.Zero(t, server.Events.Take())
	}
}

func (b badInputTest) buildValidRequest(route contractRoute) (path string, body any) {
	return route.buildRequest(b.server.Clock.Now(), func(field string) uuid.UUID { return b.household.idsByKind[resourceKindsByField[field]] })
}

// assertRefusal checks the status, the code and the field of an error. expectedField may be empty.
func assertRefusal(t *testing.T, response *apitest.Response, expectedField, label string) {
	t.Helper()
	var refusal struct{ Code, Field string }
	require.NoError(t, json.Unmarshal(response.Body, &refusal), label)
	assert.Equal(t,
		[]any{http.StatusBadRequest, string(api.ErrorCodeValidationFailed), expectedField},
		[]any{response.Status, refusal.Code, refusal.Field}, label)
}

func TestEveryBodyFieldRefusesEveryKindOfBadValue(t *testing.T) {
	t.Parallel()
	test, assertNothingStored := startBadInputTest(t)
	defer assertNothingStored()

	for _, route := range listRoutes(t) {
		path, validBody := test.buildValidRequest(route)
		if validBody == nil {
			continue
		}
		for _, invalid := range listInvalidValues(route.getJSONSchema(), validBody) {
			body, err := json.Marshal(invalid.value)
			require.NoError(t, err)
			field := strings.Join(invalid.path, ".")

			response := test.household.author.Send(route.method, path, body)

			assertRefusal(t, response, field, fmt.Sprintf("%s %s %s: %s", route.method, route.path, field, invalid.description))
		}
	}
}

func TestEveryParameterRefusesEveryKindOfBadValue(t *testing.T) {
	t.Parallel()
	test, assertNothingStored := startBadInputTest(t)
	defer assertNothingStored()

	for _, route := range listRoutes(t) {
		validPath, body := test.buildValidRequest(route)
		for _, reference := range route.operation.Parameters {
			parameter := reference.Value
			target, err := url.Parse(validPath)
			require.NoError(t, err)
			query := target.Query()
			for description, values := range listInvalidParameterValues(parameter, query.Get(parameter.Name)) {
				if parameter.In == openapi3.ParameterInPath {
					target.Path = strings.Replace(route.path, "{id}", values[0], 1)
				} else {
					query[parameter.Name] = values
					target.RawQuery = query.Encode()
				}

				response := test.household.author.Send(route.method, target.String(), body)

				assertRefusal(t, response, parameter.Name, fmt.Sprintf("%s %s %s: %s", route.method, route.path, parameter.Name, description))
			}
		}
	}
}

func TestEveryRouteRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	test, assertNothingStored := startBadInputTest(t)
	defer assertNothingStored()

	for _, route := range listRoutes(t) {
		if route.operation.RequestBody == nil {
			continue
		}
		path, _ := test.buildValidRequest(route)
		for description, body := range malformedBodies {
			response := test.household.author.Send(route.method, path, []byte(body))

			assert.Equal(t, http.StatusBadRequest, response.Status, "%s %s: %s", route.method, route.path, description)
		}
	}
}

func TestEveryRouteRefusesAnOversizedBody(t *testing.T) {
	t.Parallel()
	test, assertNothingStored := startBadInputTest(t)
	defer assertNothingStored()

	for _, route := range listRoutes(t) {
		if route.operation.RequestBody == nil {
			continue
		}
		path, validBody := test.buildValidRequest(route)
		maxByteCount := 64 << 10
		if isFile := validBody == nil; isFile {
			maxByteCount = 5 << 20
		}

		response := test.household.author.Send(route.method, path, bytes.Repeat([]byte(" "), maxByteCount+1))

		response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	}
}

func TestEveryFieldAcceptsItsLimitsWithoutAServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, route := range listRoutes(t) {
		if route.getJSONSchema() == nil {
			continue
		}
		mia, _ := server.CreatePairedHousehold()
		entry := mia.LogChore("Dishes", 1)
		idsByKind := map[string]uuid.UUID{"choreType": entry.ChoreTypeID, "entry": entry.ID, "period": entry.PeriodID, "user": mia.UserID}
		path, body := route.buildRequest(server.Clock.Now(), func(field string) uuid.UUID { return idsByKind[resourceKindsByField[field]] })

		response := mia.Send(route.method, path, raiseToLimits(route.getJSONSchema(), body))

		assert.Less(t, response.Status, http.StatusInternalServerError, "%s %s", route.method, route.path)
	}
}
