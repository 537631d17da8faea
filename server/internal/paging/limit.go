package paging

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// Limit is a GORM clause that writes the row count into the SQL. GORM's own Limit binds it as a
// parameter, and PostgreSQL then plans the statement anew for each execution, which for a page of
// entries takes longer than running it.
type Limit int

// Name implements clause.Interface.
func (Limit) Name() string {
	return "LIMIT"
}

// Build implements clause.Interface.
func (l Limit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(l)))
}

// MergeClause implements clause.Interface.
func (l Limit) MergeClause(merged *clause.Clause) {
	merged.Expression = l
}
