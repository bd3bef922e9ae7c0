// Package stats summarizes a user's own journal.
package stats

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

const maxDayCount = 400

// Service computes statistics on each request, because stored counts would reveal the entries' words.
type Service struct {
	DB      *gorm.DB
	Keyring *encryption.Keyring
}

// GetStats summarizes the entries of an inclusive date range.
func (s *Service) GetStats(ctx context.Context, userID uuid.UUID, from, to time.Time) (api.Stats, error) {
	dayCount := int(to.Sub(from)/(24*time.Hour)) + 1
	if dayCount < 1 || dayCount > maxDayCount {
		return api.Stats{}, problem.NewInvalidInput("to", "the range must cover 1 to %d days", maxDayCount)
	}
	selectRange := func(firstDate, lastDate time.Time) *gorm.DB {
		return s.DB.WithContext(ctx).Model(&model.Entry{}).Where("author_id = ? AND date BETWEEN ? AND ?", userID, firstDate, lastDate)
	}
	var previousCount int64
	if err := selectRange(from.AddDate(0, 0, -dayCount), from.AddDate(0, 0, -1)).Count(&previousCount).Error; err != nil {
		return api.Stats{}, fmt.Errorf("count previous entries of userID=%s: %w", userID, err)
	}
	var rows []model.Entry
	if err := selectRange(from, to).Select("id", "content_ciphertext").Find(&rows).Error; err != nil {
		return api.Stats{}, fmt.Errorf("load entries of userID=%s: %w", userID, err)
	}

	var items []string
	countsByEmotion := map[api.Emotion]int{}
	for _, row := range rows {
		content, err := entry.DecryptContent(s.Keyring, row.ID, row.ContentCiphertext)
		if err != nil {
			return api.Stats{}, err
		}
		items = append(items, content.Items...)
		if content.Emotion != nil {
			countsByEmotion[*content.Emotion]++
		}
	}
	return api.Stats{
		EntryCount:         len(rows),
		PreviousEntryCount: int(previousCount),
		EmotionCounts:      rankEmotions(countsByEmotion),
		TopWords:           findTopWords(items),
	}, nil
}

func rankEmotions(countsByEmotion map[api.Emotion]int) []api.EmotionCount {
	counts := lo.MapToSlice(countsByEmotion, func(emotion api.Emotion, count int) api.EmotionCount {
		return api.EmotionCount{Emotion: emotion, Count: count}
	})
	slices.SortFunc(counts, func(a, b api.EmotionCount) int {
		return cmp.Or(cmp.Compare(b.Count, a.Count), cmp.Compare(a.Emotion, b.Emotion))
	})
	return counts
}
