package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/database"
)

type sampleRow struct {
	Name    *string
	Amounts []int `gorm:"serializer:json"`
}

func TestFindRowsKeepsTheValuesOfEachRowSeparate(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.CreateEmptyDatabase(t))

	rows, err := database.FindRows[sampleRow](db.Raw(`
		SELECT * FROM (VALUES ('first', '[1]'::jsonb), ('second', '[2]'), (NULL, NULL)) AS sample (name, amounts)`))

	require.NoError(t, err)
	assert.Equal(t, []sampleRow{{new("first"), []int{1}}, {new("second"), []int{2}}, {}}, rows)
}

func TestFindRowsIgnoresAColumnWithoutAField(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.CreateEmptyDatabase(t))

	rows, err := database.FindRows[sampleRow](db.Raw("SELECT 1 AS added_column, 'first' AS name"))

	require.NoError(t, err)
	assert.Equal(t, []sampleRow{{Name: new("first")}}, rows)
}

func TestFindRowsReturnsAnErrorThatFollowsTheFirstRow(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.CreateEmptyDatabase(t))

	_, err := database.FindRows[sampleRow](db.Raw("SELECT (1 / divisor)::text AS name FROM generate_series(1, 0, -1) divisor"))

	assert.ErrorContains(t, err, "division by zero")
}
