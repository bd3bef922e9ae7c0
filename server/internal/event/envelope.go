package event

import "github.com/google/uuid"

// envelope is one Pub/Sub message. With only ProcessID set it is a heartbeat.
type envelope struct {
	ProcessID        uuid.UUID   `json:"processId"`
	Events           []Encoded   `json:"events,omitempty"`
	RevokedSignInIDs []uuid.UUID `json:"revokedSignInIds,omitempty"`
	// FollowsLoss reports that an earlier envelope of this process did not reach Redis.
	FollowsLoss bool `json:"followsLoss,omitempty"`
	// IsLast reports a clean shutdown, so that the silence after it is not taken for a crash.
	IsLast bool `json:"isLast,omitempty"`
}

func (e envelope) affectsSockets() bool {
	return len(e.Events) > 0 || len(e.RevokedSignInIDs) > 0 || e.FollowsLoss
}

func (e envelope) applyTo(sockets Sockets) {
	if e.FollowsLoss {
		sockets.CloseAll()
	}
	if len(e.Events) > 0 {
		sockets.Emit(e.Events...)
	}
	if len(e.RevokedSignInIDs) > 0 {
		sockets.CloseSignIns(e.RevokedSignInIDs)
	}
}
