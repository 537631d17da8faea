package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 64 << 10
	maxFileBodyBytes = 5 << 20
	// Every instant in these years has a four-digit year in every zone, as RFC 3339 requires.
	minYear = 2
	maxYear = 9998
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(validateUUID),
		"date-time": openapi3.NewCallbackValidator(validateDateTime),
	}),
}

// validateRequest enforces the contract's schemas, so that each input rule is declared only there.
// Handlers receive a JSON body with its text trimmed and its unknown properties removed.
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.getOperation(c)
		err := validateParameters(c, operation.Parameters)
		if err == nil && operation.RequestBody != nil {
			err = validateBody(c, operation.RequestBody.Value)
		}
		if err != nil {
			writeError(c, err)
		}
	}
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true, SchemaValidationOptions: schemaOptions},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range parameters {
		err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value)
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return apperror.Invalid(parameter.Value.Name, "is invalid: %s", schemaError.Reason)
		}
		if err != nil {
			return apperror.Invalid(parameter.Value.Name, "is missing or has the wrong type")
		}
	}
	return nil
}

func validateBody(c *gin.Context, requestBody *openapi3.RequestBody) error {
	mediaType := requestBody.Content["application/json"]
	if mediaType == nil {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFileBodyBytes)
		return nil
	}

	encoded, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if err != nil {
		// Not a refusal: a client keeps and retries a write whose upload was interrupted.
		return err
	}
	encoded, err = normalizeJSON(encoded, mediaType.Schema.Value)
	c.Request.Body = io.NopCloser(bytes.NewReader(encoded))
	return err
}

// normalizeJSON returns encoded in normalized form, or validation_failed if it does not match schema.
func normalizeJSON(encoded []byte, schema *openapi3.Schema) ([]byte, error) {
	var body any
	if !utf8.Valid(encoded) || json.Unmarshal(encoded, &body) != nil {
		return nil, apperror.New(api.ErrorCodeValidationFailed, "body must be one JSON value in UTF-8")
	}
	body, err := normalizeValue(body, schema, "")
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(body, schemaOptions...); err != nil {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
		if !ok || len(schemaError.JSONPointer()) == 0 {
			return nil, apperror.New(api.ErrorCodeValidationFailed, "body must be a JSON object")
		}
		return nil, apperror.Invalid(strings.Join(schemaError.JSONPointer(), "."), "is invalid: %s", schemaError.Reason)
	}
	return json.Marshal(body)
}

// normalizeValue trims text other than passwords and refuses NUL, which PostgreSQL cannot store.
// It drops unknown properties, because the JSON decoder would take "Quantity" for "quantity".
func normalizeValue(value any, schema *openapi3.Schema, field string) (_ any, err error) {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return nil, apperror.Invalid(field, "must not contain a NUL character")
		}
		if schema.Format != "password" {
			return strings.TrimSpace(typed), nil
		}
	case []any:
		for index := 0; schema.Items != nil && index < len(typed); index++ {
			if typed[index], err = normalizeValue(typed[index], schema.Items.Value, joinField(field, strconv.Itoa(index))); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for name, property := range typed {
			propertySchema, isKnown := schema.Properties[name]
			if !isKnown {
				delete(typed, name)
			} else if typed[name], err = normalizeValue(property, propertySchema.Value, joinField(field, name)); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

func joinField(parent, name string) string {
	return strings.TrimPrefix(parent+"."+name, ".")
}

// validateUUID refuses the nil UUID too, which GORM treats as an absent primary key.
func validateUUID(value string) error {
	if id, err := uuid.Parse(value); err != nil || id == uuid.Nil {
		return errors.New("expected a UUID other than the nil UUID")
	}
	return nil
}

func validateDateTime(value string) error {
	if instant, err := time.Parse(time.RFC3339, value); err != nil || instant.UTC().Year() < minYear || instant.UTC().Year() > maxYear {
		return errors.New("expected an RFC 3339 timestamp")
	}
	return nil
}
