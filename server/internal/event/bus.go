package event

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"threefold/server/internal/encryption"
	"threefold/server/internal/redisclient"
)

const (
	queueCapacity     = 4096
	redisTimeout      = time.Second
	heartbeatInterval = time.Second

	// envelopeLabel is the associated data of an encrypted envelope, which belongs to no row.
	envelopeLabel = "events"
)

// Bus delivers events to this process's sockets directly and to other processes through Redis
// Pub/Sub. Pub/Sub stores nothing, so whenever a process may have missed an event it closes its
// sockets, and their clients fetch the current state from PostgreSQL.
type Bus struct {
	redis     redisclient.Handle
	channel   string
	keyring   *encryption.Keyring
	logger    *slog.Logger
	processID uuid.UUID

	// sockets is nil in a process that only publishes, such as an operator command.
	sockets          atomic.Pointer[Sockets]
	queue            chan envelope
	hasLostEnvelopes atomic.Bool
	closed           chan struct{}
	workers          sync.WaitGroup
}

// NewBus returns a bus that publishes on the channel of keyPrefix until Close.
func NewBus(client *redis.Client, keyPrefix string, keyring *encryption.Keyring, logger *slog.Logger) *Bus {
	bus := &Bus{
		redis:     redisclient.Wrap(client),
		channel:   keyPrefix + ":events",
		keyring:   keyring,
		logger:    logger,
		processID: uuid.New(),
		queue:     make(chan envelope, queueCapacity),
		closed:    make(chan struct{}),
	}
	bus.workers.Go(bus.runPublisher)
	return bus
}

// Publish sends events to their recipients' sockets, in order. It never waits for Redis or a client.
func (b *Bus) Publish(ctx context.Context, events ...Event) {
	encodedEvents, err := lo.MapErr(events, func(event Event, _ int) (Encoded, error) {
		payload, err := json.Marshal(event.Payload)
		return Encoded{Name: event.Name, UserIDs: event.UserIDs, SignInIDs: event.SignInIDs, Payload: payload}, err
	})
	if err != nil {
		b.logger.ErrorContext(ctx, "events not encoded", "error", err)
		return
	}
	b.broadcast(envelope{Events: encodedEvents})
}

// CloseSockets closes the sockets of the given sign-ins in every process.
func (b *Bus) CloseSockets(_ context.Context, signInIDs ...uuid.UUID) {
	b.broadcast(envelope{RevokedSignInIDs: signInIDs})
}

// Close hands the queued events to Redis and stops the bus.
func (b *Bus) Close() {
	close(b.closed)
	b.workers.Wait()
}

func (b *Bus) broadcast(message envelope) {
	if sockets := b.sockets.Load(); sockets != nil {
		message.applyTo(*sockets)
	}
	select {
	case b.queue <- message:
	default:
		b.hasLostEnvelopes.Store(true)
	}
}

// runPublisher is the only writer to the channel, which keeps this process's events in order.
func (b *Bus) runPublisher() {
	heartbeats := time.Tick(heartbeatInterval)
	for {
		select {
		case message := <-b.queue:
			b.sendBatch(append([]envelope{message}, b.drainQueue()...))
		case <-heartbeats:
			b.sendBatch([]envelope{{}})
		case <-b.closed:
			b.sendBatch(append(b.drainQueue(), envelope{IsLast: true}))
			return
		}
	}
}

func (b *Bus) drainQueue() []envelope {
	return lo.Times(len(b.queue), func(int) envelope { return <-b.queue })
}

func (b *Bus) sendBatch(batch []envelope) {
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()

	batch[0].FollowsLoss = b.hasLostEnvelopes.Swap(false)
	pipeline := redisclient.Unwrap(b.redis).Pipeline()
	for _, message := range batch {
		message.ProcessID = b.processID
		pipeline.Publish(ctx, b.channel, b.keyring.Encrypt(envelopeLabel, uuid.Nil, lo.Must(json.Marshal(message))))
	}
	if _, err := pipeline.Exec(ctx); err != nil && lo.SomeBy(batch, envelope.affectsSockets) {
		b.hasLostEnvelopes.Store(true)
		if !batch[0].FollowsLoss {
			b.logger.Warn("events do not reach other processes", "error", err)
		}
	}
}
