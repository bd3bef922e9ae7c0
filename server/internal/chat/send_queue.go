package chat

import (
	"sync"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/model"
)

// maxBatchSize keeps a batch's events far below the number that a socket may have queued.
const maxBatchSize = 64

// pendingSend is a message that waits for its transaction, and afterwards its outcome.
type pendingSend struct {
	message model.Message
	stored  api.Message
	// refusal concerns this message alone, and batchErr the whole transaction.
	refusal  error
	batchErr error
}

type sendBatch struct {
	sends     []*pendingSend
	isStarted bool
	done      chan struct{}
}

// sendQueue groups the concurrent sends of each chat into batches that run one after another.
type sendQueue struct {
	mutex         sync.Mutex
	newestBatches map[uuid.UUID]*sendBatch
}

// submit returns once the batch that holds send has run. The first caller of a batch runs it.
func (q *sendQueue) submit(send *pendingSend, runBatch func([]*pendingSend)) {
	batch, previous, isFirst := q.addToBatch(send)
	if !isFirst {
		<-batch.done
		return
	}
	defer q.finishBatch(send.message.ChatID, batch)
	if previous != nil {
		<-previous.done
	}
	runBatch(q.startBatch(batch))
}

func (q *sendQueue) addToBatch(send *pendingSend) (batch, previous *sendBatch, isFirst bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	newest := q.newestBatches[send.message.ChatID]
	if newest != nil && !newest.isStarted && len(newest.sends) < maxBatchSize {
		newest.sends = append(newest.sends, send)
		return newest, nil, false
	}
	if q.newestBatches == nil {
		q.newestBatches = map[uuid.UUID]*sendBatch{}
	}
	batch = &sendBatch{sends: []*pendingSend{send}, done: make(chan struct{})}
	q.newestBatches[send.message.ChatID] = batch
	return batch, newest, true
}

func (q *sendQueue) startBatch(batch *sendBatch) []*pendingSend {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	batch.isStarted = true
	return batch.sends
}

func (q *sendQueue) finishBatch(chatID uuid.UUID, batch *sendBatch) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.newestBatches[chatID] == batch {
		delete(q.newestBatches, chatID)
	}
	close(batch.done)
}
