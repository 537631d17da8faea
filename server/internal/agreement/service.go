package agreement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// Service lists and accepts agreements.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events event.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events event.Publisher) *Service {
	return &Service{db: db, clock: clock, events: events}
}

type agreementRow struct {
	model.Agreement
	ChoreName *string
}

// ListAgreements returns the pending changes, newest first. That of a removed chore type is hidden
// and not withdrawn, so removing and restoring a type does not avoid the partner's agreement.
func (s *Service) ListAgreements(ctx context.Context, scope membership.Scope) (api.AgreementList, error) {
	var rows []agreementRow
	err := selectAgreements(s.db.WithContext(ctx), scope).
		Where("agreements.state = 'pending' AND (chore_types.id IS NULL OR chore_types.state = 'listed')").
		Order("created_at DESC, agreements.id DESC").
		Find(&rows).Error
	if err != nil {
		return api.AgreementList{}, fmt.Errorf("list agreements of household %s: %w", scope.Household.ID, err)
	}
	items := make([]api.Agreement, len(rows))
	for index, row := range rows {
		items[index] = toResponse(row)
	}
	return api.AgreementList{Items: items}, nil
}

// AcceptAgreement agrees to the partner's change. Agreeing again has no further effect.
func (s *Service) AcceptAgreement(ctx context.Context, scope membership.Scope, agreementID uuid.UUID) error {
	var row agreementRow
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) error {
		err := selectAgreements(tx, scope).Take(&row, "agreements.id = ?", agreementID).Error
		switch {
		case err != nil:
			return apperror.WrapLookup(err, "agreement")
		case row.ProposedBy == scope.Self.UserID:
			return apperror.New(api.ErrorCodeOwnAction, "only the partner can agree to the user's own change")
		case row.State == model.AgreementOutdated:
			return apperror.New(api.ErrorCodeAgreementOutdated, "a later change replaced agreement %s", row.ID)
		case row.State == model.AgreementAgreed:
			return nil
		}
		if err := tx.Model(&model.Agreement{ID: row.ID}).Update("state", model.AgreementAgreed).Error; err != nil {
			return fmt.Errorf("accept agreement %s: %w", row.ID, err)
		}
		agreed := toResponse(row)
		return activity.Record(tx, scope, s.clock.Now(), model.Activity{
			Kind:          api.ActivityKindChangeAgreed,
			SubjectUserID: agreed.CostUserID,
			Before:        api.ActivityValues{ChoreName: agreed.ChoreName, Amount: agreed.PreviousAmount, Note: agreed.PreviousNote},
			After:         api.ActivityValues{ChoreName: agreed.ChoreName, Amount: &agreed.Amount, Note: agreed.Note},
		})
	})
	if err != nil || row.State == model.AgreementAgreed {
		return err
	}

	eventType := api.EventTypeChoreTypesChanged
	if row.Kind == api.AgreementKindCostChanged {
		eventType = api.EventTypeHouseholdChanged
	}
	s.events.PublishChange(ctx, event.NewChange(scope, eventType))
	return nil
}

func selectAgreements(db *gorm.DB, scope membership.Scope) *gorm.DB {
	return db.Table("agreements").
		Select("agreements.*, chore_types.name AS chore_name").
		Joins("LEFT JOIN chore_types ON chore_types.id = subject_id AND kind <> 'cost_changed'").
		Where("agreements.household_id = ?", scope.Household.ID)
}

func toResponse(row agreementRow) api.Agreement {
	response := api.Agreement{
		ID:         row.ID,
		Kind:       row.Kind,
		ProposedBy: row.ProposedBy,
		ChoreName:  row.ChoreName,
		Amount:     row.Amount,
		CreatedAt:  row.CreatedAt,
	}
	switch row.Kind {
	case api.AgreementKindChoreCreated:
		response.ChoreTypeID, response.Note = &row.SubjectID, &row.Note
	case api.AgreementKindChoreChanged:
		response.ChoreTypeID, response.Note = &row.SubjectID, &row.Note
		response.PreviousAmount, response.PreviousNote = &row.PreviousAmount, &row.PreviousNote
	case api.AgreementKindCostChanged:
		response.CostUserID, response.PreviousAmount = &row.SubjectID, &row.PreviousAmount
	}
	return response
}
