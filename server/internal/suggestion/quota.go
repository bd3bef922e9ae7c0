package suggestion

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

const (
	dailyRequestLimit = 10
	quotaPeriod       = 24 * time.Hour
)

// One statement checks and counts, so parallel requests cannot exceed the limit. It returns no row
// when the quota is used up.
const consumeQuotaSQL = `
	INSERT INTO suggestion_quotas AS quota (user_id, utc_date, request_count) VALUES (?, ?, 1)
	ON CONFLICT (user_id) DO UPDATE SET
		request_count = CASE WHEN quota.utc_date < excluded.utc_date THEN 1 ELSE quota.request_count + 1 END,
		utc_date = greatest(quota.utc_date, excluded.utc_date)
	WHERE quota.utc_date < excluded.utc_date OR quota.request_count < ?
	RETURNING request_count`

// GetQuota returns the number of requests that the user has left until midnight UTC.
func (s *Service) GetQuota(ctx context.Context, userID uuid.UUID) (api.SuggestionQuota, error) {
	var quota model.SuggestionQuota
	err := s.DB.WithContext(ctx).Find(&quota, "user_id = ? AND utc_date >= ?", userID, s.Now().Format(time.DateOnly)).Error
	return api.SuggestionQuota{RemainingRequestCount: dailyRequestLimit - quota.RequestCount}, err
}

func (s *Service) consumeQuota(ctx context.Context, userID uuid.UUID) (remainingCount int, err error) {
	now := s.Now()
	var requestCount int
	result := s.DB.WithContext(ctx).Raw(consumeQuotaSQL, userID, now.Format(time.DateOnly), dailyRequestLimit).Scan(&requestCount)
	if result.Error != nil {
		return 0, fmt.Errorf("count suggestion request: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		midnight := now.Truncate(quotaPeriod).Add(quotaPeriod)
		refusal := problem.NewRateLimited(midnight.Sub(now), "the limit is %d requests per UTC day", dailyRequestLimit)
		refusal.Code = api.ProblemCodeQuotaExceeded
		return 0, refusal
	}
	return dailyRequestLimit - requestCount, nil
}
