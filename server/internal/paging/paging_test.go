package paging_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/paging"
	"threefold/server/internal/problem"
)

func getKey(row int) int { return row }

func TestAFullLastPageHasNoCursor(t *testing.T) {
	rows, cursor := paging.TrimPage(paging.Request{Limit: 2}, []int{1, 2}, getKey)

	require.Equal(t, []int{1, 2}, rows)
	require.Nil(t, cursor)
}

func TestTheCursorHoldsTheKeyOfThePagesLastRow(t *testing.T) {
	_, cursor := paging.TrimPage(paging.Request{Limit: 2}, []int{1, 2, 3}, getKey)

	key, err := paging.DecodeCursor[int](paging.NewRequest(cursor, nil))

	require.NoError(t, err)
	require.Equal(t, 2, *key)
}

func FuzzDecodeCursor(f *testing.F) {
	for _, seed := range []string{"!", "bnVsbA", "e30", "W10", "eyJ0aW1lIjoxfQ", "\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		key, err := paging.DecodeCursor[paging.TimeKey](paging.Request{Cursor: cursor})
		if err != nil {
			require.Equal(t, "cursor", *problem.FromError(err).Field)
			return
		}
		require.Equal(t, cursor == "", key == nil)
	})
}
