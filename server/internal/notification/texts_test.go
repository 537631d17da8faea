package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/event"
)

func listEnumValues[Value ~string](t *testing.T, schemaName string) []Value {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var values []Value
	for _, value := range document.Components.Schemas[schemaName].Value.Enum {
		values = append(values, Value(value.(string)))
	}
	require.NotEmpty(t, values)
	return values
}

func TestEveryPushNamesThePartnerInEveryLocale(t *testing.T) {
	for _, locale := range listEnumValues[api.Locale](t, "Locale") {
		for _, kind := range listEnumValues[api.PushKind](t, "PushKind") {
			title, message := formatPush(locale, kind, "Mia", "Dishes")

			assert.NotEmpty(t, title, "%s %s", locale, kind)
			assert.Contains(t, message, "Mia", "%s %s", locale, kind)
			assert.NotContains(t, message, "{", "%s %s", locale, kind)
		}
	}
}

func TestEveryChorePushNamesTheChoreInEveryLocale(t *testing.T) {
	kinds := []api.PushKind{api.PushKindCreate, api.PushKindEdit, api.PushKindDelete, api.PushKindThanks, api.PushKindChoreChanged}
	for _, locale := range listEnumValues[api.Locale](t, "Locale") {
		for _, kind := range kinds {
			_, message := formatPush(locale, kind, "Mia", "Dishes")

			assert.Contains(t, message, "Dishes", "%s %s", locale, kind)
		}
	}
}

func TestPlaceholderInANameStaysText(t *testing.T) {
	_, message := formatPush(api.LocaleEn, api.PushKindCreate, "{chore}", "100%s {partner}")

	assert.Equal(t, "{chore} logged “100%s {partner}”.", message)
}

func TestResetMailStatesCodeAndLifetimeInEveryLocale(t *testing.T) {
	for _, locale := range listEnumValues[api.Locale](t, "Locale") {
		message := formatResetMail(event.ResetMail{Locale: locale, Code: "012340"})

		assert.Regexp(t, `(?s)012340.+15`, message.Body, locale)
	}
}
