package apitest

import "sync"

// CountStatuses runs sendRequest requestCount times in parallel and counts the responses by status.
func CountStatuses(requestCount int, sendRequest func(index int) *Response) map[int]int {
	var mutex sync.Mutex
	var group sync.WaitGroup
	countsByStatus := map[int]int{}
	for index := range requestCount {
		group.Go(func() {
			status := sendRequest(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			countsByStatus[status]++
		})
	}
	group.Wait()
	return countsByStatus
}
