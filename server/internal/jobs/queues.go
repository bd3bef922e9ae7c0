package jobs

import "strings"

// Each queue has its own workers, so that a media store that hangs delays no push and no revocation.
const (
	defaultQueueSuffix = ":jobs"
	mediaQueueSuffix   = ":media-jobs"
	mediaKindPrefix    = "media:"
)

// ListQueueNames returns the names of an installation's asynq queues.
func ListQueueNames(redisPrefix string) []string {
	return []string{redisPrefix + defaultQueueSuffix, redisPrefix + mediaQueueSuffix}
}

func selectQueueName(redisPrefix, kind string) string {
	if strings.HasPrefix(kind, mediaKindPrefix) {
		return redisPrefix + mediaQueueSuffix
	}
	return redisPrefix + defaultQueueSuffix
}
