package report

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
	"evenkeep/server/internal/model"
)

const (
	daysPerWeek   = 7
	weeksPerPage  = 6
	monthsPerPage = 6
	// defaultWeekStart equals the default of the contract's weekStart parameter.
	defaultWeekStart = time.Monday
)

// GetEarningsGraph returns each member's earnings per day, week or month of the household's zone.
func (s *Service) GetEarningsGraph(
	ctx context.Context, scope membership.Scope, params api.GetEarningsGraphParams,
) (api.EarningsGraph, error) {
	boundaries := listBoundaries(params, scope.Household.TimeZone.DateOf(s.clock.Now()))
	graph := api.EarningsGraph{Start: boundaries[0], End: boundaries[len(boundaries)-1].AddDays(-1)}
	db := s.db.WithContext(ctx)

	var totals []model.DailyTotal
	err := whereCurrentMember(db.Model(&model.DailyTotal{}), scope).
		Select("user_id", "local_date", "amount").
		Find(&totals, "local_date BETWEEN ? AND ?", graph.Start, graph.End).Error
	if err != nil {
		return api.EarningsGraph{}, fmt.Errorf("load earnings from %s to %s: %w", graph.Start, graph.End, err)
	}
	for index, start := range boundaries[:len(boundaries)-1] {
		graph.Buckets = append(graph.Buckets, sumBucket(scope, totals, start, boundaries[index+1].AddDays(-1)))
	}

	earlierTotals := whereCurrentMember(db.Model(&model.DailyTotal{}), scope).Where("local_date < ?", graph.Start)
	if err := db.Raw("SELECT EXISTS (?)", earlierTotals).Scan(&graph.HasEarlierPage).Error; err != nil {
		return api.EarningsGraph{}, fmt.Errorf("find earnings before %s: %w", graph.Start, err)
	}
	return graph, nil
}

// listBoundaries returns the first date of each bucket on the page, then the date after the last.
func listBoundaries(params api.GetEarningsGraphParams, today civil.Date) []civil.Date {
	pageIndex, weekStart := 0, defaultWeekStart
	if params.PageIndex != nil {
		pageIndex = *params.PageIndex
	}
	if params.WeekStart != nil {
		weekStart = time.Weekday(*params.WeekStart)
	}
	nextWeek := today.AddDays(daysPerWeek - int(today.Weekday()-weekStart+daysPerWeek)%daysPerWeek)
	nextMonth := civil.Date{Year: today.Year, Month: today.Month, Day: 1}.AddMonths(1)

	// getBoundary counts buckets from the end of page 0.
	var bucketCount int
	var getBoundary func(offset int) civil.Date
	switch params.Interval {
	case api.GraphIntervalDay:
		bucketCount, getBoundary = daysPerWeek, nextWeek.AddDays
	case api.GraphIntervalWeek:
		bucketCount, getBoundary = weeksPerPage, func(offset int) civil.Date { return nextWeek.AddDays(offset * daysPerWeek) }
	default:
		bucketCount, getBoundary = monthsPerPage, nextMonth.AddMonths
	}

	boundaries := make([]civil.Date, bucketCount+1)
	for index := range boundaries {
		boundaries[index] = getBoundary(index - (pageIndex+1)*bucketCount)
	}
	return boundaries
}

func sumBucket(scope membership.Scope, totals []model.DailyTotal, start, end civil.Date) api.EarningsBucket {
	bucket := api.EarningsBucket{Start: start, End: end}
	for _, member := range scope.Members() {
		earnings := api.MemberAmount{UserID: member.UserID}
		for _, total := range totals {
			if total.UserID == member.UserID && !total.LocalDate.Before(start) && !total.LocalDate.After(end) {
				earnings.Amount += total.Amount
			}
		}
		bucket.Earnings = append(bucket.Earnings, earnings)
	}
	return bucket
}
