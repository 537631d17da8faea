package database

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// buildLimitClause writes the row count of Limit and Take into the SQL. GORM binds it as a
// parameter, and PostgreSQL then plans an ordered query anew for each execution, which for a page
// of entries takes longer than running it.
func buildLimitClause(merged clause.Clause, builder clause.Builder) {
	limit, ok := merged.Expression.(clause.Limit)
	if !ok || limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		merged.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}
