package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err means that PostgreSQL is unreachable, restarting or too slow, or
// that it rolled the transaction back in favor of a concurrent one. A retry can succeed.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsOperatorIntervention(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			serverError.Code == pgerrcode.DeadlockDetected ||
			serverError.Code == pgerrcode.SerializationFailure
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, context.Canceled) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		// database/sql rolls a transaction back when its context ends.
		errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
