package realtime

import (
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io-go-parser/v2/parser"

	"threefold/server/api"
	"threefold/server/internal/event"
	"threefold/server/internal/problem"
)

type sessionIndex map[uuid.UUID][]*session

func (index sessionIndex) findSessions(keys []uuid.UUID) []*session {
	return lo.FlatMap(keys, func(key uuid.UUID, _ int) []*session { return index[key] })
}

func (index sessionIndex) removeSession(key uuid.UUID, removed *session) {
	if index[key] = lo.Without(index[key], removed); len(index[key]) == 0 {
		delete(index, key)
	}
}

// registry finds this process's sessions by user and by sign-in. The library's rooms are unfit for
// that: an empty room list addresses every socket, and joining a room races with its removal.
type registry struct {
	mutex    sync.RWMutex
	byUser   sessionIndex
	bySignIn sessionIndex
	flusher  flusher
}

func newRegistry() *registry {
	return &registry{byUser: sessionIndex{}, bySignIn: sessionIndex{}}
}

// Emit encodes each event once and queues it on its recipients' sockets.
func (r *registry) Emit(events ...event.Encoded) {
	var unscheduled []*session
	for _, encoded := range events {
		packet := &parser.Packet{Type: parser.EVENT, Data: []any{encoded.Name, encoded.Payload}}
		packetBytes := parser.NewEncoder().Encode(packet)[0].Bytes()
		for _, recipient := range r.findSessions(encoded.UserIDs, encoded.SignInIDs) {
			if isFirst := recipient.queuePacket(packetBytes); isFirst {
				unscheduled = append(unscheduled, recipient)
			}
		}
	}
	r.flusher.scheduleSessions(unscheduled)
}

// CloseSignIns closes the sockets of the given sign-ins.
func (r *registry) CloseSignIns(signInIDs []uuid.UUID) {
	for _, revoked := range r.findSessions(nil, signInIDs) {
		r.closeSession(revoked)
	}
}

// CloseAll closes every authenticated socket.
func (r *registry) CloseAll() {
	r.mutex.RLock()
	signInIDs := lo.Keys(r.bySignIn)
	r.mutex.RUnlock()
	r.CloseSignIns(signInIDs)
}

func (r *registry) closeSession(closed *session) {
	r.removeSession(closed)
	closeConnection(closed.connection)
}

func (r *registry) findSessions(userIDs, signInIDs []uuid.UUID) []*session {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Concat(r.byUser.findSessions(userIDs), r.bySignIn.findSessions(signInIDs))
}

func (r *registry) addSession(added *session) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID, signInID := added.caller.UserID, added.caller.SignInID
	if len(r.byUser[userID]) >= maxSocketsPerUser {
		return problem.New(http.StatusTooManyRequests, api.ProblemCodeLimitReached,
			"a user may have at most %d open sockets", maxSocketsPerUser)
	}
	r.byUser[userID] = append(r.byUser[userID], added)
	r.bySignIn[signInID] = append(r.bySignIn[signInID], added)
	return nil
}

func (r *registry) removeSession(removed *session) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.byUser.removeSession(removed.caller.UserID, removed)
	r.bySignIn.removeSession(removed.caller.SignInID, removed)
}
