package main

import (
	"fmt"
	"log"
)

// report prints each check as it completes.
type report struct {
	checkCount   int
	failureCount int
}

// addCheck records a check, which has passed if failure is nil.
func (r *report) addCheck(failure error, format string, args ...any) {
	description := fmt.Sprintf(format, args...)
	r.checkCount++
	if failure == nil {
		fmt.Printf("  passed  %s\n", description)
		return
	}
	r.failureCount++
	fmt.Printf("  FAILED  %s: %v\n", description, failure)
}

// printSummary returns an error if a check has failed.
func (r *report) printSummary() error {
	if r.failureCount > 0 {
		return fmt.Errorf("%d of %d checks failed; the logs are in server/%s", r.failureCount, r.checkCount, outputDirectory)
	}
	log.Printf("all %d checks passed", r.checkCount)
	return nil
}
