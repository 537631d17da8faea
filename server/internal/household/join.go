package household

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenkeep/server/api"
	"evenkeep/server/internal/activity"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
	"evenkeep/server/internal/shortcode"
)

var (
	inviteCodePattern = regexp.MustCompile(`^[A-Z0-9]{6}$`)
	errInviteNotFound = apperror.New(api.ErrorCodeInviteNotFound, "no household has this inviteCode")
)

// JoinHousehold adds the user to the household that issued the invite code, and clears the code.
func (s *Service) JoinHousehold(ctx context.Context, userID uuid.UUID, request api.JoinHouseholdRequest) (api.Household, error) {
	code := shortcode.Normalize(request.InviteCode)
	if !inviteCodePattern.MatchString(code) {
		return api.Household{}, apperror.Invalid("inviteCode", "must have %d letters or digits", shortcode.Length)
	}
	mayLeave := request.LeaveCurrentHousehold != nil && *request.LeaveCurrentHousehold

	var scope membership.Scope
	var response api.Household
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invited, err := lockInvitedHousehold(tx, userID, code)
		if err != nil {
			return err
		}
		now := s.clock.Now()
		inviter, err := loadInviter(tx, invited, userID, now)
		if err != nil {
			return err
		}
		if err := deleteOwnHousehold(tx, userID, mayLeave); err != nil {
			return err
		}
		if scope, err = addMember(tx, invited, inviter, userID, now); err != nil {
			return err
		}
		response, err = LoadResponse(tx, scope)
		return err
	})
	if err != nil {
		return api.Household{}, err
	}
	s.events.NotifyAccessChanged(ctx, userID)
	s.events.PublishChange(ctx, event.NewChange(scope, api.EventTypeHouseholdChanged))
	return response, nil
}

// lockInvitedHousehold locks the user, the household with code and the user's own household.
// Households are locked in id order, so two users who join each other do not deadlock.
func lockInvitedHousehold(tx *gorm.DB, userID uuid.UUID, code string) (model.Household, error) {
	if _, err := membership.LockUser(tx, userID); err != nil {
		return model.Household{}, err
	}
	var households []model.Household
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("invite_code = ?", code).
		Or("id = (SELECT household_id FROM memberships WHERE user_id = ? AND left_at IS NULL)", userID).
		Order("id").
		Find(&households).Error
	if err != nil {
		return model.Household{}, fmt.Errorf("lock households for join of user %s: %w", userID, err)
	}
	for _, household := range households {
		if household.InviteCode != nil && *household.InviteCode == code {
			return household, nil
		}
	}
	return model.Household{}, errInviteNotFound
}

// loadInviter returns the household's only member, provided that userID may join them at now.
func loadInviter(tx *gorm.DB, household model.Household, userID uuid.UUID, now time.Time) (model.Membership, error) {
	members, err := membership.ListMembers(tx, household.ID)
	switch {
	case err != nil:
		return model.Membership{}, err
	case len(members) != 1:
		return model.Membership{}, errHouseholdFull
	case members[0].UserID == userID:
		return model.Membership{}, apperror.New(api.ErrorCodeInviteOwn, "inviteCode belongs to the user's own household")
	case !now.Before(*household.InviteExpiresAt):
		return model.Membership{}, apperror.New(api.ErrorCodeInviteExpired, "Code expired")
	}
	return members[0], nil
}

// deleteOwnHousehold deletes the household of a lone member who agreed to that.
func deleteOwnHousehold(tx *gorm.DB, userID uuid.UUID, mayLeave bool) error {
	scope, err := membership.Find(tx, userID)
	if err != nil || scope == nil {
		return err
	}
	if !mayLeave || scope.Partner != nil {
		return errAlreadyInHousehold
	}
	return deleteHousehold(tx, scope.Household.ID)
}

func addMember(tx *gorm.DB, household model.Household, inviter model.Membership, userID uuid.UUID, now time.Time) (membership.Scope, error) {
	member := model.Membership{UserID: userID, HouseholdID: household.ID, MemberIndex: 1 - inviter.MemberIndex, JoinedAt: now}
	// A member who rejoins keeps their row, and with it their original joined_at.
	err := tx.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "household_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"member_index", "left_at"}),
	}).Create(&member).Error
	if err != nil {
		return membership.Scope{}, fmt.Errorf("add user %s to household %s: %w", userID, household.ID, err)
	}

	if err := clearInvite(tx, &household); err != nil {
		return membership.Scope{}, err
	}
	scope := membership.Scope{Household: household, Self: member, Partner: &inviter}
	if err := startPairing(tx, scope, now); err != nil {
		return membership.Scope{}, err
	}
	return scope, activity.Record(tx, scope, now, model.Activity{Kind: api.ActivityKindMemberJoined})
}
