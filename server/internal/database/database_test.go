package database_test

import (
	"fmt"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/database"
)

func TestSimultaneousMigrationsBothSucceed(t *testing.T) {
	t.Parallel()
	url := apitest.CreateEmptyDatabase(t)
	var group sync.WaitGroup

	for _, db := range []*gorm.DB{apitest.OpenDatabase(t, url), apitest.OpenDatabase(t, url)} {
		group.Go(func() { assert.NoError(t, database.Migrate(t.Context(), db)) })
	}

	group.Wait()
}

func TestOpenNamesUnreachableAddress(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = database.Open(t.Context(), "postgres://user:secret@"+listener.Addr().String()+"/evenkeep", 1)

	require.ErrorContains(t, err, listener.Addr().String()+" (DATABASE_URL)")
	assert.NotContains(t, err.Error(), "secret")
	assert.True(t, database.IsUnavailable(err))
}

func TestConstraintsBackInvariants(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	server.SignUp("Sam")
	mia.LogChore("Dishes", 1)
	mia.SettlePeriod(mia.GetHome().Period.ID)

	for invariant, statement := range map[string]string{
		"two members": `INSERT INTO memberships SELECT users.id, households.id, 1, now()
			FROM users, households WHERE display_name = 'Sam'`,
		"periods do not overlap": `UPDATE periods SET ends_at = ends_at + interval '1 second' WHERE state = 'settled'`,
		"shares sum to total":    `UPDATE settlements SET share1 = share1 + 1`,
		"quantity is in range":   `UPDATE entries SET quantity = 11`,
	} {
		err := server.DB.Exec(statement).Error

		assert.Regexp(t, "violates|duplicated key", fmt.Sprint(err), invariant)
	}
}
