package chore

import (
	"fmt"

	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/model"
)

var samples = []struct {
	names     map[api.Locale]string
	unitValue int64
	icon      api.ChoreIcon
}{
	{map[api.Locale]string{api.LocaleEn: "Dishes", api.LocaleJa: "皿洗い"}, 100, api.ChoreIconUtensils},
	{map[api.Locale]string{api.LocaleEn: "Laundry", api.LocaleJa: "洗濯"}, 150, api.ChoreIconWashingMachine},
	{map[api.Locale]string{api.LocaleEn: "Cleaning", api.LocaleJa: "掃除"}, 200, api.ChoreIconSprayCan},
	{map[api.Locale]string{api.LocaleEn: "Cooking", api.LocaleJa: "料理"}, 300, api.ChoreIconCookingPot},
	{map[api.Locale]string{api.LocaleEn: "Trash", api.LocaleJa: "ゴミ出し"}, 50, api.ChoreIconTrash},
}

// CreateSamples gives a new household its five sample chore types, named in locale.
func CreateSamples(tx *gorm.DB, household model.Household, locale api.Locale) error {
	choreTypes := make([]model.ChoreType, len(samples))
	for index, sample := range samples {
		choreTypes[index] = model.ChoreType{
			ID:          model.NewID(),
			HouseholdID: household.ID,
			Name:        sample.names[locale],
			UnitValue:   sample.unitValue,
			Icon:        sample.icon,
			Active:      true,
			State:       model.ChoreTypeListed,
			SortOrder:   index,
			Revision:    1,
			UpdatedAt:   household.CreatedAt,
		}
	}
	if err := tx.Create(&choreTypes).Error; err != nil {
		return fmt.Errorf("create sample chore types: %w", err)
	}
	return insertRevisions(tx, choreTypes...)
}

func insertRevisions(tx *gorm.DB, choreTypes ...model.ChoreType) error {
	revisions := make([]model.ChoreTypeRevision, len(choreTypes))
	for index, choreType := range choreTypes {
		revisions[index] = model.ChoreTypeRevision{
			HouseholdID: choreType.HouseholdID,
			ChoreTypeID: choreType.ID,
			Revision:    choreType.Revision,
			UnitValue:   choreType.UnitValue,
		}
	}
	if err := tx.Create(&revisions).Error; err != nil {
		return fmt.Errorf("create chore type revisions: %w", err)
	}
	return nil
}
