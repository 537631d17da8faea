// Package export writes a user's entries and settlements as CSV files that open correctly in Excel.
//
// A file is read and written one page at a time. Memory therefore stays flat, and a slow download
// holds no database connection.
package export

import (
	"context"
	"encoding/csv"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/household"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/paging"
	"evenkeep/server/internal/settlement"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	rowsPerPage   = 500
)

// Service writes the files.
type Service struct {
	db          *gorm.DB
	settlements *settlement.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, settlements *settlement.Service) *Service {
	return &Service{db: db, settlements: settlements}
}

// formatter turns values into cells for one user.
type formatter struct {
	labels    labels
	household model.Household
	// namesByUser holds the user and everyone who has been their partner in this household.
	namesByUser map[uuid.UUID]string
}

func (s *Service) loadFormatter(ctx context.Context, scope membership.Scope, locale api.Locale) (formatter, error) {
	visible, err := household.LoadResponse(s.db.WithContext(ctx), scope)
	if err != nil {
		return formatter{}, err
	}
	namesByUser := map[uuid.UUID]string{}
	for _, member := range visible.Members {
		namesByUser[member.UserID] = member.DisplayName
	}
	for _, member := range visible.FormerMembers {
		namesByUser[member.UserID] = member.DisplayName
	}
	return formatter{labels: labelsByLocale[locale], household: scope.Household, namesByUser: namesByUser}, nil
}

func (f formatter) getName(userID *uuid.UUID) string {
	if userID == nil || f.namesByUser[*userID] == "" {
		return f.labels.formerPartner
	}
	return f.namesByUser[*userID]
}

func (f formatter) formatAmount(amount int64) string {
	return formatAmount(amount, f.household.CurrencyDigits)
}

// pageLoader returns the CSV rows of one page, and the cursor of the next page if there is one.
type pageLoader func(page paging.Request) (rows [][]string, nextCursor *string, err error)

// writeFile writes header and every page to output. Nothing is written until the first page has loaded.
func writeFile(output io.Writer, header []string, loadPage pageLoader) error {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	page := paging.Request{Limit: new(rowsPerPage)}
	for {
		rows, nextCursor, err := loadPage(page)
		if err != nil {
			return err
		}
		if page.Cursor == nil {
			if _, err := io.WriteString(output, byteOrderMark); err != nil {
				return fmt.Errorf("write byte order mark: %w", err)
			}
			rows = append([][]string{header}, rows...)
		}
		if err := writer.WriteAll(rows); err != nil {
			return fmt.Errorf("write CSV rows: %w", err)
		}
		if nextCursor == nil {
			return nil
		}
		page.Cursor = nextCursor
	}
}
