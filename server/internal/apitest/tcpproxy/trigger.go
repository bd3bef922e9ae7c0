package tcpproxy

import (
	"bytes"
	"sync/atomic"
)

// CommitMarker occurs in the COMMIT request of a PostgreSQL connection without TLS.
const CommitMarker = "commit\x00"

// trigger injects a fault at an exact point of the traffic.
type trigger struct {
	marker      []byte
	awaitsReply bool
	action      func()
	done        chan struct{}
}

// RunBeforeRequest runs action before the next request that contains marker reaches the target. The
// returned channel is closed once action has run.
func (p *Proxy) RunBeforeRequest(marker string, action func()) <-chan struct{} {
	return p.setTrigger(&trigger{marker: []byte(marker), action: action})
}

// RunBeforeReply is RunBeforeRequest for the moment before that request's reply reaches the client.
func (p *Proxy) RunBeforeReply(marker string, action func()) <-chan struct{} {
	return p.setTrigger(&trigger{marker: []byte(marker), action: action, awaitsReply: true})
}

func (p *Proxy) setTrigger(next *trigger) <-chan struct{} {
	next.done = make(chan struct{})
	p.trigger.Store(next)
	return next.done
}

func (t *trigger) runAction() {
	t.action()
	close(t.done)
}

// inspector watches one connection for the proxy's trigger.
type inspector struct {
	proxy         *Proxy
	awaitingReply atomic.Pointer[trigger]
}

func (i *inspector) inspectRequest(data []byte) {
	candidate := i.proxy.trigger.Load()
	if candidate == nil || !bytes.Contains(data, candidate.marker) || !i.proxy.trigger.CompareAndSwap(candidate, nil) {
		return
	}
	if candidate.awaitsReply {
		i.awaitingReply.Store(candidate)
	} else {
		candidate.runAction()
	}
}

func (i *inspector) inspectReply([]byte) {
	if matched := i.awaitingReply.Swap(nil); matched != nil {
		matched.runAction()
	}
}
