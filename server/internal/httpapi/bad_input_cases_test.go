package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// invalidValue breaks one rule of a schema.
type invalidValue struct {
	description string
	// path is the location of the fault within value, such as ["budgetItems", "0", "label"].
	path  []string
	value any
}

var malformedTextsByFormat = map[string][]string{
	"uuid":      {"not-a-uuid", "00000000-0000-0000-0000-000000000000", "' OR 1=1 --"},
	"date-time": {"yesterday", "2027-02-30T00:00:00Z", "2027-01-11 03:00", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00"},
}

// listInvalidValues returns copies of valid, each with one fault at any depth.
func listInvalidValues(schema *openapi3.Schema, valid any) []invalidValue {
	var invalid []invalidValue
	for description, value := range buildRuleViolations(schema, valid) {
		invalid = append(invalid, invalidValue{description: description, value: value})
	}
	if schema.Type.Is("array") {
		for _, item := range listInvalidValues(schema.Items.Value, valid.([]any)[0]) {
			invalid = append(invalid, invalidValue{item.description, slices.Concat([]string{"0"}, item.path), []any{item.value}})
		}
	}
	for name, property := range schema.Properties {
		object := valid.(map[string]any)
		for _, field := range listInvalidValues(property.Value, object[name]) {
			changed := maps.Clone(object)
			changed[name] = field.value
			invalid = append(invalid, invalidValue{field.description, slices.Concat([]string{name}, field.path), changed})
		}
		if slices.Contains(schema.Required, name) {
			changed := maps.Clone(object)
			delete(changed, name)
			invalid = append(invalid, invalidValue{"missing", []string{name}, changed})
		}
	}
	return invalid
}

// buildRuleViolations returns, by description, values that break the rules of schema itself.
func buildRuleViolations(schema *openapi3.Schema, valid any) map[string]any {
	values := map[string]any{}
	for typeName, value := range map[string]any{"string": "text", "integer": 7, "boolean": true, "array": []any{true}, "object": map[string]any{}} {
		if !schema.Type.Is(typeName) {
			values["wrong type "+typeName] = value
		}
	}
	if !schema.Nullable {
		values["null"] = nil
	}
	if schema.Type.Is("integer") {
		values["fraction"] = *schema.Min + 0.5
		values["below minimum"], values["above maximum"] = int64(*schema.Min)-1, int64(*schema.Max)+1
		values["beyond int64"] = json.Number("99999999999999999999")
	}
	if schema.MaxItems != nil {
		values["too many items"] = slices.Repeat(valid.([]any), int(*schema.MaxItems)+1)
	}
	if schema.Type.Is("string") {
		maps.Copy(values, buildTextViolations(schema))
	}
	return values
}

func buildTextViolations(schema *openapi3.Schema) map[string]any {
	values := map[string]any{"NUL": "some\x00text"}
	if schema.MinLength > 0 {
		values["too short"] = strings.Repeat("a", int(schema.MinLength)-1)
		if schema.Format != "password" {
			values["blank"] = " \u3000\t\n"
		}
	}
	if schema.MaxLength != nil {
		values["too long"] = strings.Repeat("皿", int(*schema.MaxLength)+1)
	}
	if len(schema.Enum) > 0 || schema.Pattern != "" {
		values["unknown value"] = "不明"
	}
	for _, text := range malformedTextsByFormat[schema.Format] {
		values["malformed "+text] = text
	}
	return values
}

// listInvalidParameterValues returns, by description, the values that a URL can carry for one
// parameter and that break its schema. No values means that the parameter is absent.
func listInvalidParameterValues(parameter *openapi3.Parameter, valid string) map[string][]string {
	values := map[string][]string{}
	schema := parameter.Schema.Value
	if schema.Items != nil {
		values["too many items"] = slices.Repeat([]string{valid}, int(*schema.MaxItems)+1)
		schema = schema.Items.Value
	}
	for description, value := range buildRuleViolations(schema, valid) {
		values[description] = []string{fmt.Sprint(value)}
	}
	// In a URL every value is text, and this one is a valid number.
	delete(values, "wrong type integer")
	if parameter.Required && parameter.In == openapi3.ParameterInQuery {
		values["missing"] = nil
	}
	return values
}

// raiseToLimits returns valid with every number, text and list at its maximum.
func raiseToLimits(schema *openapi3.Schema, valid any) any {
	switch {
	case schema.Max != nil:
		return int64(*schema.Max)
	case schema.MaxLength != nil:
		return strings.Repeat("🧺", int(*schema.MaxLength))
	case schema.MaxItems != nil:
		return slices.Repeat([]any{raiseToLimits(schema.Items.Value, valid.([]any)[0])}, int(*schema.MaxItems))
	case schema.Type.Is("object"):
		raised := map[string]any{}
		for name, value := range valid.(map[string]any) {
			raised[name] = raiseToLimits(schema.Properties[name].Value, value)
		}
		return raised
	default:
		return valid
	}
}
