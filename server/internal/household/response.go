package household

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

// knownMember is a current or former member whom the viewer may know by name.
type knownMember struct {
	api.Member
	LeftAt        *time.Time
	MonthlyAmount int64
	Items         []api.CostItem `gorm:"serializer:json"`
}

// LoadResponse returns the household as scope's member may see it.
func LoadResponse(db *gorm.DB, scope membership.Scope) (api.Household, error) {
	household := scope.Household
	members, err := listKnownMembers(db, scope)
	if err != nil {
		return api.Household{}, err
	}
	currencyLocked, err := IsCurrencyLocked(db, household.ID)
	if err != nil {
		return api.Household{}, err
	}
	var firstPeriod model.Period
	if err := db.Where("household_id = ?", household.ID).Order("starts_at").Take(&firstPeriod).Error; err != nil {
		return api.Household{}, fmt.Errorf("load first period of household %s: %w", household.ID, err)
	}

	response := api.Household{
		ID:              household.ID,
		FormerMembers:   []api.FormerMember{},
		InviteCode:      household.InviteCode,
		InviteExpiresAt: household.InviteExpiresAt,
		SplitEnabled:    household.SplitEnabled,
		PeriodType:      household.Schedule.PeriodType,
		PeriodStartDay:  household.Schedule.PeriodStartDay,
		PeriodDays:      household.Schedule.PeriodDays,
		Currency:        household.Currency,
		CurrencyDigits:  household.CurrencyDigits,
		CurrencyLocked:  currencyLocked,
		TimeZone:        household.TimeZone.String(),
		SampleSeeded:    household.SampleSeeded,
		EarliestDoneAt:  firstPeriod.StartsAt,
		CreatedAt:       household.CreatedAt,
	}
	for _, member := range members {
		if member.LeftAt != nil {
			response.FormerMembers = append(response.FormerMembers, api.FormerMember{UserID: member.UserID, DisplayName: member.DisplayName})
			continue
		}
		response.MemberIds = append(response.MemberIds, member.UserID)
		response.Members = append(response.Members, member.Member)
		response.EssentialCosts = append(response.EssentialCosts, api.EssentialCost{
			UserID:        member.UserID,
			MonthlyAmount: member.MonthlyAmount,
			Items:         member.Items,
		})
	}
	return response, nil
}

// IsCurrencyLocked reports whether the household has a settlement, which fixes its currency.
func IsCurrencyLocked(db *gorm.DB, householdID uuid.UUID) (bool, error) {
	var hasSettlement bool
	err := db.Raw("SELECT EXISTS (SELECT FROM settlements WHERE household_id = ?)", householdID).Scan(&hasSettlement).Error
	if err != nil {
		return false, fmt.Errorf("find settlement of household %s: %w", householdID, err)
	}
	return hasSettlement, nil
}

func listKnownMembers(db *gorm.DB, scope membership.Scope) ([]knownMember, error) {
	var members []knownMember
	err := db.Raw(`
		SELECT user_id, display_name, photo_version, member_index, joined_at, left_at,
		       coalesce(monthly_amount, 0) AS monthly_amount, coalesce(items, '[]') AS items
		FROM memberships
		JOIN users ON users.id = user_id
		LEFT JOIN essential_costs USING (household_id, user_id)
		WHERE household_id = @householdID AND (left_at IS NULL OR user_id IN (
			SELECT partner_id FROM pairings WHERE user_id = @viewerID AND household_id = @householdID))
		ORDER BY member_index, joined_at`,
		map[string]any{"householdID": scope.Household.ID, "viewerID": scope.Self.UserID},
	).Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list known members of household %s: %w", scope.Household.ID, err)
	}
	return members, nil
}
