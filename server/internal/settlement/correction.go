package settlement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/period"
)

// RequestReopen asks the partner to reopen the pair's latest settlement. If either partner has
// already asked, that request stands.
func (s *Service) RequestReopen(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.Settlement, error) {
	return s.updateSettlement(ctx, scope, id, func(tx *gorm.DB, scope membership.Scope, row *record, _ time.Time) (api.ActivityKind, error) {
		latest, err := findLatest(tx, scope)
		if err != nil {
			return unchanged, err
		}
		if err := checkReopenable(scope, *row, latest); err != nil || row.ReopenRequestedBy != nil {
			return unchanged, err
		}
		row.ReopenRequestedBy = &scope.Self.UserID
		return api.ActivityKindReopenRequested, nil
	})
}

// DismissReopenRequest declines the partner's request, or withdraws the user's own.
func (s *Service) DismissReopenRequest(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.Settlement, error) {
	return s.updateSettlement(ctx, scope, id, func(_ *gorm.DB, scope membership.Scope, row *record, _ time.Time) (api.ActivityKind, error) {
		requesterID := row.ReopenRequestedBy
		row.ReopenRequestedBy = nil
		switch {
		case requesterID == nil:
			return unchanged, nil
		case *requesterID == scope.Self.UserID:
			return api.ActivityKindReopenCancelled, nil
		default:
			return api.ActivityKindReopenDeclined, nil
		}
	})
}

// ApproveReopenRequest reopens the settlement's period, with its boundaries unchanged. The next
// confirmation of that period replaces the settlement. Approving again has no further effect.
func (s *Service) ApproveReopenRequest(ctx context.Context, scope membership.Scope, id uuid.UUID) (api.Settlement, error) {
	return s.updateSettlement(ctx, scope, id, func(tx *gorm.DB, scope membership.Scope, row *record, _ time.Time) (api.ActivityKind, error) {
		switch {
		case row.State == api.SettlementStateReopened:
			return unchanged, nil
		case row.ReopenRequestedBy == nil:
			return unchanged, apperror.New(api.ErrorCodeReopenNotRequested, "settlement %s has no pending request to reopen", id)
		case *row.ReopenRequestedBy == scope.Self.UserID:
			return unchanged, apperror.New(api.ErrorCodeOwnAction, "only the partner can approve a request to reopen")
		case !scope.Household.SplitEnabled:
			return unchanged, errSplitDisabled
		}
		row.State, row.ReopenRequestedBy = api.SettlementStateReopened, nil
		return api.ActivityKindReopenApproved, period.SetState(tx, row.PeriodID, api.PeriodStateOpen)
	})
}

// CancelCorrections cancels the pair's requests to reopen and their unfinished corrections, so
// that the earlier settlements stand. Call it under the household lock, before scope's member leaves.
func CancelCorrections(tx *gorm.DB, scope membership.Scope, now time.Time) error {
	return cancelReopening(tx, scope, now, "reopen_requested_by IS NOT NULL OR settlements.state = 'reopened'")
}

// cancelReopening makes the pair's settlements that match the SQL condition final again.
func cancelReopening(tx *gorm.DB, scope membership.Scope, now time.Time, condition string) error {
	var rows []record
	if err := selectCurrentOfPair(tx, scope).Where(condition).Find(&rows).Error; err != nil {
		return fmt.Errorf("find corrections of household %s: %w", scope.Household.ID, err)
	}
	for _, row := range rows {
		row.State, row.ReopenRequestedBy = api.SettlementStateActive, nil
		if err := saveChange(tx, scope, row, api.ActivityKindReopenCancelled, now); err != nil {
			return err
		}
		if err := period.SetState(tx, row.PeriodID, api.PeriodStateSettled); err != nil {
			return err
		}
	}
	return nil
}

// checkReopenable refuses a settlement that the user cannot ask to reopen. latest is the result
// of findLatest.
func checkReopenable(scope membership.Scope, row record, latest *record) error {
	switch {
	case !row.belongsToPair(scope):
		return errPartnerRequired
	case row.State != api.SettlementStateActive:
		return errNotActive
	case latest == nil || latest.ID != row.ID:
		return apperror.New(api.ErrorCodeSettlementNotLatest, "only the pair's latest settlement can be reopened")
	case !scope.Household.SplitEnabled:
		return errSplitDisabled
	default:
		return nil
	}
}
