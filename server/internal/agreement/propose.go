// Package agreement tracks the changes that apply at once but wait for the partner's agreement.
package agreement

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// Terms are the values that partners agree on. An essential cost has no Note.
type Terms struct {
	Amount int64
	Note   string
}

// Proposal is a change that has been applied to a chore type or to a member's essential cost.
type Proposal struct {
	Kind      api.AgreementKind
	SubjectID uuid.UUID
	// Previous is ignored for chore_created.
	Previous Terms
	Next     Terms
}

// Propose asks the partner to agree to a change, in place of any pending one to the same subject.
// A change back to the agreed terms leaves nothing pending. tx must hold the household lock.
func Propose(tx *gorm.DB, scope membership.Scope, now time.Time, proposal Proposal) error {
	if scope.Partner == nil {
		return nil
	}

	var superseded model.Agreement
	result := tx.Raw(`
		UPDATE agreements SET state = 'outdated'
		WHERE household_id = ? AND subject_id = ? AND state = 'pending'
		RETURNING *`, scope.Household.ID, proposal.SubjectID).Scan(&superseded)
	if result.Error != nil {
		return fmt.Errorf("supersede agreement on %s: %w", proposal.SubjectID, result.Error)
	}
	if result.RowsAffected > 0 {
		// The partner compares with what was last agreed, not with the step before.
		proposal.Kind = superseded.Kind
		proposal.Previous = Terms{Amount: superseded.PreviousAmount, Note: superseded.PreviousNote}
	}
	if proposal.Kind != api.AgreementKindChoreCreated && proposal.Next == proposal.Previous {
		return nil
	}

	err := tx.Create(&model.Agreement{
		ID:             model.NewID(),
		HouseholdID:    scope.Household.ID,
		Kind:           proposal.Kind,
		State:          model.AgreementPending,
		SubjectID:      proposal.SubjectID,
		ProposedBy:     scope.Self.UserID,
		PreviousAmount: proposal.Previous.Amount,
		PreviousNote:   proposal.Previous.Note,
		Amount:         proposal.Next.Amount,
		Note:           proposal.Next.Note,
		CreatedAt:      now,
	}).Error
	if err != nil {
		return fmt.Errorf("create agreement on %s: %w", proposal.SubjectID, err)
	}
	return nil
}
