package httpapi

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
)

// Whatever normalizeJSON accepts is within the limits as the handler decodes it.
func FuzzCleanJSONAcceptsOnlyWhatFitsTheSchema(f *testing.F) {
	document, err := api.LoadDocument()
	require.NoError(f, err)
	schema := document.Components.Schemas["SettingsRequest"].Value
	f.Add([]byte(`{"displayName": " Mia ", "periodDays": 7, "PeriodDays": 1000}`))
	f.Add([]byte(`{"periodDays": 1e1, "periodDays": 93, "displayName": "\ud800"}`))
	f.Add([]byte(`{"essentialCosts": [{"userId": "0191d8a0-0000-7000-8000-000000000001", "monthlyAmount": 1, "items": [{"label": "a", "amount": 1}]}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		cleaned, err := normalizeJSON(body, schema)
		if err != nil {
			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
			return
		}

		var request api.SettingsRequest
		require.NoError(t, json.Unmarshal(cleaned, &request))
		decoded, err := json.Marshal(request)
		require.NoError(t, err)
		_, err = normalizeJSON(decoded, schema)
		assert.NoError(t, err)
	})
}
