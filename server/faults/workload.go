package main

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

// writeKind is a sequence of numbered writes by one device. Each carries the text of formatText.
type writeKind interface {
	// sendWrite retries until the server has acknowledged or finally refused the write.
	sendWrite(ctx context.Context, index int) error
	// listStoredTexts reads the device's writes back, oldest first.
	listStoredTexts(ctx context.Context) ([]string, error)
}

const messageStreamName = "messages"

// writeStream sends one write after another, as the app's queues do.
type writeStream struct {
	writeKind
	name   string
	author *device
	// interval keeps the stream below its rate limit.
	interval          time.Duration
	acknowledgedCount atomic.Int64
}

// workload is the mixed load that runs through every fault.
type workload struct {
	streams    []*writeStream
	listeners  []*listener
	writers    errgroup.Group
	isStopping atomic.Bool
}

// newWorkload divides the sockets evenly between the processes.
func newWorkload(writers, listeners []*device, chatID, commentedEntryID uuid.UUID) *workload {
	w := &workload{}
	for index, author := range writers {
		messages := &messageWriter{author: author, chatID: chatID, socketOrigin: author.processes[index%processCount].socketOrigin}
		w.streams = append(w.streams,
			&writeStream{name: "entries", author: author, interval: 300 * time.Millisecond, writeKind: entryWriter{author}},
			&writeStream{name: "comments", author: author, interval: 600 * time.Millisecond, writeKind: commentWriter{author, commentedEntryID}},
			&writeStream{name: messageStreamName, author: author, interval: 100 * time.Millisecond, writeKind: messages},
			&writeStream{name: "photos", author: author, interval: time.Second, writeKind: photoWriter{author}},
		)
	}
	for index, member := range listeners {
		w.listeners = append(w.listeners, newListener(member, chatID, member.processes[index%processCount].socketOrigin))
	}
	return w
}

// start runs the writers until stopWriters, and the listeners until ctx ends.
func (w *workload) start(ctx context.Context) {
	for _, member := range w.listeners {
		go member.followChat(ctx)
	}
	for _, stream := range w.streams {
		w.writers.Go(func() error { return w.runStream(ctx, stream) })
	}
}

func (w *workload) runStream(ctx context.Context, stream *writeStream) error {
	for index := 0; !w.isStopping.Load(); index++ {
		if err := stream.sendWrite(ctx, index); err != nil {
			return fmt.Errorf("%s, index=%d: %w", stream, index, err)
		}
		stream.acknowledgedCount.Add(1)
		sleep(ctx, stream.interval)
	}
	return nil
}

// stopWriters waits for the writes in progress, and returns the first one that was finally refused.
func (w *workload) stopWriters() error {
	w.isStopping.Store(true)
	return w.writers.Wait()
}

func (w *workload) listAcknowledgedMessages() (texts []string) {
	for _, stream := range w.streams {
		if stream.name == messageStreamName {
			texts = append(texts, stream.listAcknowledgedTexts()...)
		}
	}
	return texts
}

func (s *writeStream) listAcknowledgedTexts() []string {
	texts := make([]string, s.acknowledgedCount.Load())
	for index := range texts {
		texts[index] = formatText(s.author, index)
	}
	return texts
}

func (s *writeStream) String() string {
	return s.name + " of " + s.author.handle
}

func formatText(author *device, index int) string {
	return fmt.Sprintf("%s #%d", author.handle, index)
}
