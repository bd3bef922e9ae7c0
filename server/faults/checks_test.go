package main

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestALostWriteIsReported(t *testing.T) {
	require.ErrorContains(t, compareTexts([]string{"a", "b"}, []string{"a"}), `expected "b"`)
}

func TestARepeatedWriteIsReported(t *testing.T) {
	require.ErrorContains(t, compareTexts([]string{"a"}, []string{"a", "a"}), "index=1")
}

func TestA500AndAPanicAreFoundInTheLog(t *testing.T) {
	const logContent = `{"status":503}
{"status":500}
panic: nil map
`

	require.Equal(t, []string{`{"status":500}`, "panic: nil map"}, findInternalErrors(logContent))
}

func TestARefusalThatNeverOccursFailsItsCheck(t *testing.T) {
	require.Error(t, outcomes{{status: 200}}.filterByStatus(503).requireQuickStatus(503))
}

func TestOneFailedCheckFailsTheRun(t *testing.T) {
	var checks report
	checks.addCheck(errors.New("lost"), "first")
	checks.addCheck(nil, "second")

	require.ErrorContains(t, checks.printSummary(), "1 of 2 checks failed")
}
