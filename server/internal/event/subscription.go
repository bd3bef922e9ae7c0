package event

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"threefold/server/internal/redisclient"
)

// Subscribe delivers every process's events to sockets until Close. If Redis is unreachable it
// keeps trying in the background.
func (b *Bus) Subscribe(ctx context.Context, sockets Sockets) {
	b.sockets.Store(&sockets)

	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	subscription := redisclient.Unwrap(b.redis).Subscribe(ctx, b.channel)
	// Reading the first confirmation here means that each later one follows an interruption.
	if _, err := subscription.Receive(ctx); err != nil {
		b.logger.Warn("not subscribed to events of other processes", "error", err)
	}
	b.workers.Go(func() { runSubscriber(b, subscription, sockets) })
}

// runSubscriber is no method, because a go-redis type in Bus's method set slows every importer's build.
func runSubscriber(b *Bus, subscription *redis.PubSub, sockets Sockets) {
	replies := subscription.ChannelWithSubscriptions()
	processes := newProcessMonitor(b.processID, time.Now())
	checks := time.Tick(heartbeatInterval)
	for {
		select {
		case reply := <-replies:
			if message, ok := reply.(*redis.Message); ok {
				b.receiveEnvelope([]byte(message.Payload), processes, sockets)
			} else {
				b.logger.Warn("closing sockets: the event subscription was interrupted")
				sockets.CloseAll()
			}
		case now := <-checks:
			if processes.detectTimeout(now) {
				b.logger.Warn("closing sockets: a process has stopped sending heartbeats")
				sockets.CloseAll()
				subscription = replaceSubscription(b, subscription)
				replies = subscription.ChannelWithSubscriptions()
			}
		case <-b.closed:
			_ = subscription.Close()
			return
		}
	}
}

// replaceSubscription is needed because go-redis never awaits the replies to its pings, and so keeps
// a connection that hangs. If Redis is unreachable, the new subscription keeps trying by itself.
func replaceSubscription(b *Bus, previous *redis.PubSub) *redis.PubSub {
	_ = previous.Close()
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()
	return redisclient.Unwrap(b.redis).Subscribe(ctx, b.channel)
}

func (b *Bus) receiveEnvelope(ciphertext []byte, processes *processMonitor, sockets Sockets) {
	message, err := b.decodeEnvelope(ciphertext)
	if err != nil {
		b.logger.Error("event not decoded", "error", err)
		return
	}
	processes.recordEnvelope(message, time.Now())
	if message.ProcessID != b.processID {
		message.applyTo(sockets)
	}
}

func (b *Bus) decodeEnvelope(ciphertext []byte) (envelope, error) {
	plaintext, err := b.keyring.Decrypt(envelopeLabel, uuid.Nil, ciphertext)
	if err != nil {
		return envelope{}, err
	}
	var message envelope
	err = json.Unmarshal(plaintext, &message)
	return message, err
}
