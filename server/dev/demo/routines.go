package demo

import (
	"context"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"evenkeep/server/api"
)

// choreRoutine is a chore type and the habit with which the two do it.
type choreRoutine struct {
	name, note   text
	icon         api.ChoreIcon
	unitValue    int64
	intervalDays *int

	// The chore was last done lastDaysAgo, and every repeatDays before that, at about hour.
	lastDaysAgo, repeatDays, hour int
	// kenProbability is the chance that Ken, and not Mia, does it.
	kenProbability float64
	maxQuantity    int
}

var (
	dishes = &choreRoutine{
		name: text{"Dishes", "皿洗い"}, note: text{"Includes wiping the counters", "シンクまわりを拭くところまで"},
		icon: api.ChoreIconUtensils, unitValue: 100,
		lastDaysAgo: 1, repeatDays: 1, hour: 20, kenProbability: 0.45, maxQuantity: 2,
	}
	laundry = &choreRoutine{
		name: text{"Laundry", "洗濯"}, note: text{"One load, washed and folded", "干して、たたむまでで1回"},
		icon: api.ChoreIconWashingMachine, unitValue: 150, intervalDays: new(5),
		lastDaysAgo: 3, repeatDays: 4, hour: 10, kenProbability: 0.3, maxQuantity: 2,
	}
	cleaning = &choreRoutine{
		name: text{"Cleaning", "掃除"}, note: text{"Vacuum every room", "全部の部屋に掃除機をかける"},
		icon: api.ChoreIconSprayCan, unitValue: 200, intervalDays: new(7),
		lastDaysAgo: 2, repeatDays: 7, hour: 11, kenProbability: 0.4, maxQuantity: 1,
	}
	cooking = &choreRoutine{
		name: text{"Cooking", "料理"}, note: text{"A proper meal for two", "ふたり分の食事"},
		icon: api.ChoreIconCookingPot, unitValue: 300,
		lastDaysAgo: 1, repeatDays: 2, hour: 18, kenProbability: 0.7, maxQuantity: 1,
	}
	trash = &choreRoutine{
		name: text{"Trash", "ゴミ出し"},
		icon: api.ChoreIconTrash, unitValue: 50,
		lastDaysAgo: 4, repeatDays: 4, hour: 7, kenProbability: 0.6, maxQuantity: 1,
	}
	groceries = &choreRoutine{
		name: text{"Groceries", "買い出し"}, note: text{"The big weekly shop", "週に一度のまとめ買い"},
		icon: api.ChoreIconShoppingCart, unitValue: 250, intervalDays: new(7),
		lastDaysAgo: 2, repeatDays: 7, hour: 16, kenProbability: 0.35, maxQuantity: 1,
	}
	// bathroom is the one chore that is due.
	bathroom = &choreRoutine{
		name: text{"Bathroom", "お風呂掃除"}, note: text{"Tub, sink and mirror", "浴槽、排水口、鏡まで"},
		icon: api.ChoreIconBath, unitValue: 400, intervalDays: new(7),
		lastDaysAgo: 9, repeatDays: 10, hour: 14, kenProbability: 0.5, maxQuantity: 1,
	}
	plants = &choreRoutine{
		name: text{"Water the plants", "植物の水やり"},
		icon: api.ChoreIconSprout, unitValue: 50, intervalDays: new(7),
		lastDaysAgo: 5, repeatDays: 8, hour: 8, kenProbability: 0.15, maxQuantity: 1,
	}
	// ironing is archived a week after it was last done.
	ironing = &choreRoutine{
		name: text{"Ironing", "アイロンがけ"},
		icon: api.ChoreIconShirt, unitValue: 200,
		lastDaysAgo: 70, repeatDays: 9, hour: 21, kenProbability: 0.5, maxQuantity: 1,
	}

	choreRoutines = []*choreRoutine{dishes, laundry, cleaning, cooking, trash, groceries, bathroom, plants, ironing}
)

const (
	// leaveMonthIndex is the month in which Ken has no income and does nearly every chore.
	leaveMonthIndex     = 1
	kenLeaveProbability = 0.95
	thanksProbability   = 0.12
)

// planRoutines schedules the entries from the second day up to yesterday.
func (h *history) planRoutines() {
	for _, routine := range choreRoutines {
		for date := h.today.AddDays(-routine.lastDaysAgo); date.After(h.firstDay); date = date.AddDays(-routine.repeatDays) {
			memberIndex := h.drawMemberIndex(routine, date)
			doneAt := h.getInstant(date, routine.hour, h.random.IntN(60))
			// One entry in four has the larger quantity.
			quantity := max(1, routine.maxQuantity-h.random.IntN(4))
			entryID := h.planEntry(doneAt, memberIndex, routine, quantity)
			if h.random.Float64() < thanksProbability {
				h.planThanks(doneAt.Add(25*time.Minute), 1-memberIndex, entryID)
			}
		}
	}
	h.addStep(h.getInstant(h.today.AddDays(7-ironing.lastDaysAgo), 19, 30), func(ctx context.Context) error {
		return h.services.Chores.RemoveChoreType(ctx, h.scopes[mia], h.choreTypes[ironing].ID)
	})
}

func (h *history) drawMemberIndex(routine *choreRoutine, date civil.Date) int {
	kenProbability := routine.kenProbability
	if date.Month == h.firstDay.AddMonths(leaveMonthIndex).Month {
		kenProbability = kenLeaveProbability
	}
	if h.random.Float64() < kenProbability {
		return ken
	}
	return mia
}

// planEntry schedules an entry that is logged when it is done, and returns its id.
func (h *history) planEntry(doneAt time.Time, memberIndex int, routine *choreRoutine, quantity int) uuid.UUID {
	entryID := uuid.New()
	h.addStep(doneAt, func(ctx context.Context) error {
		_, _, err := h.services.Entries.CreateEntry(ctx, h.scopes[memberIndex], h.buildEntryRequest(entryID, routine, quantity, doneAt))
		return err
	})
	return entryID
}

func (h *history) buildEntryRequest(entryID uuid.UUID, routine *choreRoutine, quantity int, doneAt time.Time) api.EntryRequest {
	return api.EntryRequest{
		ID:                entryID,
		ChoreTypeID:       h.choreTypes[routine].ID,
		ChoreTypeRevision: h.choreTypes[routine].Revision,
		Quantity:          quantity,
		DoneAt:            doneAt,
		UpdatedAt:         h.clock.Now(),
	}
}

func (h *history) planThanks(at time.Time, memberIndex int, entryID uuid.UUID) {
	h.addStep(at, func(ctx context.Context) error {
		_, err := h.services.Entries.ThankEntry(ctx, h.scopes[memberIndex], entryID)
		return err
	})
}
