package chore

import (
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/agreement"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

const (
	maxListedCount = 200
	defaultIcon    = api.ChoreIconSparkles
)

// SaveChoreType creates or updates one type. A change makes a new revision, and a new value or note
// asks for the partner's agreement. Saving a type that the partner has just deleted lists it again.
func (s *Service) SaveChoreType(ctx context.Context, scope membership.Scope, id uuid.UUID, request api.ChoreTypeRequest) (api.ChoreType, error) {
	var response api.ChoreType
	var change *event.Change
	err := membership.Transact(ctx, s.db, scope, func(tx *gorm.DB, scope membership.Scope) error {
		stored, err := findOrBuildChoreType(tx, scope, id)
		if err != nil {
			return err
		}
		saved, err := applyRequest(tx, stored, request)
		if err != nil {
			return err
		}
		if !reflect.DeepEqual(saved, stored) {
			if change, err = saveRevision(tx, scope, s.clock.Now(), stored, saved); err != nil {
				return err
			}
		}
		response, err = loadResponse(tx, scope, id)
		return err
	})
	if err != nil {
		return api.ChoreType{}, err
	}
	if change != nil {
		s.events.PublishChange(ctx, *change)
	}
	return response, nil
}

// findOrBuildChoreType returns the stored type, or for an unused id a deleted one at revision 0.
func findOrBuildChoreType(tx *gorm.DB, scope membership.Scope, id uuid.UUID) (model.ChoreType, error) {
	var stored model.ChoreType
	result := tx.Find(&stored, "id = ?", id)
	switch {
	case result.Error != nil:
		return model.ChoreType{}, fmt.Errorf("find chore type %s: %w", id, result.Error)
	case result.RowsAffected == 0:
		return model.ChoreType{ID: id, HouseholdID: scope.Household.ID, Icon: defaultIcon, State: model.ChoreTypeDeleted}, nil
	case stored.HouseholdID != scope.Household.ID:
		return model.ChoreType{}, apperror.NotFound("chore type")
	}
	return stored, nil
}

// applyRequest returns choreType with the request's fields. A deleted type is listed last.
func applyRequest(tx *gorm.DB, choreType model.ChoreType, request api.ChoreTypeRequest) (model.ChoreType, error) {
	choreType.Name = request.Name
	choreType.UnitValue = request.UnitValue
	choreType.Note = request.Note
	choreType.Active = request.Active
	choreType.IntervalDays = request.IntervalDays
	if request.Icon != nil {
		choreType.Icon = *request.Icon
	}
	if choreType.State != model.ChoreTypeDeleted {
		return choreType, nil
	}

	if err := checkListedLimit(tx, choreType.HouseholdID); err != nil {
		return model.ChoreType{}, err
	}
	choreType.State = model.ChoreTypeListed
	err := tx.Raw("SELECT coalesce(max(sort_order) + 1, 0) FROM chore_types WHERE household_id = ?", choreType.HouseholdID).
		Scan(&choreType.SortOrder).Error
	if err != nil {
		return model.ChoreType{}, fmt.Errorf("find last sort order of household %s: %w", choreType.HouseholdID, err)
	}
	return choreType, nil
}

// checkListedLimit refuses one more listed type beyond the limit. Archived types do not count,
// because a user has no way to delete one.
func checkListedLimit(tx *gorm.DB, householdID uuid.UUID) error {
	var listedCount int64
	err := tx.Model(&model.ChoreType{}).Where("household_id = ? AND state = ?", householdID, model.ChoreTypeListed).Count(&listedCount).Error
	if err != nil {
		return fmt.Errorf("count chore types of household %s: %w", householdID, err)
	}
	if listedCount >= maxListedCount {
		return apperror.New(api.ErrorCodeChoreLimitReached, "a household can have at most %d listed chore types", maxListedCount)
	}
	return nil
}

// saveRevision stores saved as the revision after stored, and returns the change to publish.
func saveRevision(tx *gorm.DB, scope membership.Scope, now time.Time, stored, saved model.ChoreType) (*event.Change, error) {
	isNew := stored.Revision == 0
	saved.Revision++
	saved.UpdatedAt = now
	var err error
	if isNew {
		err = tx.Create(&saved).Error
	} else {
		err = tx.Select("*").Updates(&saved).Error
	}
	if err != nil {
		return nil, fmt.Errorf("save chore type %s: %w", saved.ID, err)
	}
	if err := insertRevisions(tx, saved); err != nil {
		return nil, err
	}
	if err := recordSave(tx, scope, now, stored, saved); err != nil {
		return nil, err
	}

	change := event.NewChange(scope, api.EventTypeChoreTypesChanged)
	change.ChoreName = saved.Name
	proposal := agreement.Proposal{
		Kind:      api.AgreementKindChoreChanged,
		SubjectID: saved.ID,
		Previous:  agreement.Terms{Amount: stored.UnitValue, Note: stored.Note},
		Next:      agreement.Terms{Amount: saved.UnitValue, Note: saved.Note},
	}
	if isNew {
		proposal.Kind = api.AgreementKindChoreCreated
	} else if proposal.Next == proposal.Previous {
		return &change, nil
	}
	change.PushKind = api.PushKindChoreChanged
	return &change, agreement.Propose(tx, scope, now, proposal)
}

// recordSave adds the change to the timeline, unless only the icon or the interval differs.
func recordSave(tx *gorm.DB, scope membership.Scope, now time.Time, stored, saved model.ChoreType) error {
	row := model.Activity{Kind: api.ActivityKindChoreChanged, Before: toActivityValues(stored), After: toActivityValues(saved)}
	switch {
	case stored.Revision == 0:
		row.Kind, row.Before = api.ActivityKindChoreCreated, api.ActivityValues{}
	case stored.State == model.ChoreTypeDeleted:
		row.Kind = api.ActivityKindChoreRestored
	case reflect.DeepEqual(row.Before, row.After):
		return nil
	}
	return activity.Record(tx, scope, now, row)
}

func toActivityValues(choreType model.ChoreType) api.ActivityValues {
	return api.ActivityValues{ChoreName: &choreType.Name, Amount: &choreType.UnitValue, Note: &choreType.Note, Active: &choreType.Active}
}
