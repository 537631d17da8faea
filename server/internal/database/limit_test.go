package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/model"
)

func TestLimitIsALiteralInTheStatement(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.CreateEmptyDatabase(t)).Session(&gorm.Session{DryRun: true})

	statement := db.Limit(20).Find(&[]model.Period{}).Statement

	assert.Equal(t, `SELECT * FROM "periods" LIMIT 20`, statement.SQL.String())
}
