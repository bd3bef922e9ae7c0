package demo

import (
	"context"
	"fmt"
	"slices"
	"sync/atomic"
	"time"
)

// moment is a past time: either an age, or a local time of day yearCount years and dayCount days ago.
type moment struct {
	yearCount, dayCount, hour, minute int
	age                               time.Duration
}

type step struct {
	time time.Time
	run  func(ctx context.Context) error
}

// timeline is a clock that jumps from one scheduled step to the next, and stops at end.
type timeline struct {
	end     time.Time
	steps   []step
	current atomic.Pointer[time.Time]
}

func newTimeline(end time.Time) *timeline {
	t := &timeline{end: end}
	t.current.Store(&end)
	return t
}

func (t *timeline) getTime() time.Time {
	return *t.current.Load()
}

func (t *timeline) resolveMoment(m moment) time.Time {
	if m.age > 0 {
		return t.end.Add(-m.age)
	}
	year, month, day := t.end.Date()
	return time.Date(year-m.yearCount, month, day-m.dayCount, m.hour, m.minute, 0, 0, t.end.Location())
}

// addStep ignores a step whose time is after the end.
func (t *timeline) addStep(stepTime time.Time, run func(ctx context.Context) error) {
	if !stepTime.After(t.end) {
		t.steps = append(t.steps, step{time: stepTime, run: run})
	}
}

// runSteps runs the steps by time, and those with equal times in the order of addition.
func (t *timeline) runSteps(ctx context.Context) error {
	slices.SortStableFunc(t.steps, func(first, second step) int { return first.time.Compare(second.time) })
	for _, step := range t.steps {
		t.current.Store(&step.time)
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("step at time=%s: %w", step.time.Format(time.DateTime), err)
		}
	}
	return nil
}
