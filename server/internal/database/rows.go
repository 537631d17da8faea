package database

import (
	"context"
	"fmt"
	"reflect"

	"gorm.io/gorm"
	"gorm.io/gorm/schema"
)

// FindRows is GORM's Find for queries on the hot path. Find converts each value through
// reflection; FindRows resolves the fields of Row once, and scans straight into them.
// Unlike Find, it requires a pointer field for a column that can be NULL.
func FindRows[Row any](query *gorm.DB) ([]Row, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	columns, err := cursor.Columns()
	if err != nil {
		return nil, err
	}
	var row Row
	destinations, err := listDestinations(query, &row, columns)
	if err != nil {
		return nil, err
	}

	var rows []Row
	for cursor.Next() {
		if err := cursor.Scan(destinations...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}

// listDestinations returns the argument of Scan for each of columns. row points to a struct.
func listDestinations(query *gorm.DB, row any, columns []string) ([]any, error) {
	statement := gorm.Statement{DB: query}
	if err := statement.Parse(row); err != nil {
		return nil, fmt.Errorf("parse schema of %T: %w", row, err)
	}
	ctx, rowValue := query.Statement.Context, reflect.ValueOf(row)
	destinations := make([]any, len(columns))
	for index, column := range columns {
		switch field := statement.Schema.LookUpField(column); {
		case field == nil:
			// A newer instance's migration may have added the column.
			destinations[index] = new(any)
		case field.Serializer != nil:
			destinations[index] = serializedField{ctx: ctx, field: field, row: rowValue}
		default:
			destinations[index] = field.ReflectValueOf(ctx, rowValue).Addr().Interface()
		}
	}
	return destinations, nil
}

// serializedField is a field of row that has a GORM serializer tag.
type serializedField struct {
	ctx   context.Context
	field *schema.Field
	row   reflect.Value
}

// Scan implements sql.Scanner.
func (f serializedField) Scan(source any) error {
	return f.field.Serializer.Scan(f.ctx, f.field, f.row, source)
}
