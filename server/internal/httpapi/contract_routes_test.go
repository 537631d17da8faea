package httpapi_test

import (
	"cmp"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

// contractRoute builds a well-formed request for one operation, with the UUIDs that getID chooses.
type contractRoute struct {
	method, path string
	operation    *openapi3.Operation
}

func listRoutes(t *testing.T) []contractRoute {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var routes []contractRoute
	for _, path := range document.Paths.InMatchingOrder() {
		for method, operation := range document.Paths.Value(path).Operations() {
			routes = append(routes, contractRoute{method, path, operation})
		}
	}
	return routes
}

func listAuthenticatedRoutes(t *testing.T) []contractRoute {
	t.Helper()
	return slices.DeleteFunc(listRoutes(t), func(route contractRoute) bool { return route.operation.Security != nil })
}

// getJSONSchema returns the schema of the request's body, or nil if the route takes no JSON.
func (r contractRoute) getJSONSchema() *openapi3.Schema {
	if r.operation.RequestBody == nil || r.operation.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return r.operation.RequestBody.Value.Content["application/json"].Schema.Value
}

func (r contractRoute) hasPathID() bool {
	return strings.Contains(r.path, "{id}")
}

func (r contractRoute) buildRequest(now time.Time, getID func(field string) uuid.UUID) (path string, body any) {
	path, query := r.path, url.Values{}
	var pathID uuid.UUID
	for _, reference := range r.operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			pathID = getID("/" + strings.Split(r.path, "/")[1])
			path = strings.Replace(path, "{id}", pathID.String(), 1)
		} else if parameter.Name != "cursor" {
			schema := cmp.Or(parameter.Schema.Value.Items, parameter.Schema).Value
			query.Set(parameter.Name, fmt.Sprint(buildValue(parameter.Name, schema, now, getID)))
		}
	}
	if schema := r.getJSONSchema(); schema != nil {
		body = buildValue("", schema, now, func(field string) uuid.UUID {
			if field == "id" && r.hasPathID() {
				return pathID
			}
			return getID(field)
		})
	}
	return path + "?" + query.Encode(), body
}

func buildValue(field string, schema *openapi3.Schema, now time.Time, getID func(string) uuid.UUID) any {
	textsByField := map[string]string{"currency": "JPY", "timeZone": "Asia/Tokyo"}
	switch {
	case schema.Format == "uuid":
		return getID(field)
	case schema.Format == "date-time":
		return now.Format(time.RFC3339Nano)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"):
		return max(1, int(*schema.Min))
	case schema.Type.Is("array"):
		return []any{buildValue(field, schema.Items.Value, now, getID)}
	case schema.Type.Is("object"):
		object := map[string]any{}
		for name, property := range schema.Properties {
			object[name] = buildValue(name, property.Value, now, getID)
		}
		return object
	}
	return cmp.Or(textsByField[field], "some text")
}

func (r contractRoute) listIDFields() []string {
	var fields []string
	r.buildRequest(apitest.StartTime, func(field string) uuid.UUID {
		fields = append(fields, field)
		return uuid.Nil
	})
	return fields
}
