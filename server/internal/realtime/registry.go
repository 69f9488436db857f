package realtime

import (
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const maxConnectionsPerMember = 16

// registry indexes the authenticated connections by member. It accepts connections only while the
// replica receives events, so none of them misses one.
type registry struct {
	mutex       sync.Mutex
	isOpen      bool
	connections map[uuid.UUID][]*connection
	active      sync.WaitGroup
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
	if r.connections == nil {
		r.connections = map[uuid.UUID][]*connection{}
	}
}

// close closes every connection and refuses new ones until open is called.
func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for _, connections := range r.connections {
		for _, c := range connections {
			c.close(closeUnavailable)
		}
	}
}

// addConnection reports whether the connection was added. If so, removeConnection must follow.
// Beyond maxConnectionsPerMember it closes the member's oldest, which is the likeliest to be half-open.
func (r *registry) addConnection(c *connection) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isOpen {
		return false
	}
	r.connections[c.viewer.ID] = append(r.connections[c.viewer.ID], c)
	for _, oldest := range lo.DropRight(r.connections[c.viewer.ID], maxConnectionsPerMember) {
		oldest.close(closeTooManySockets)
	}
	r.active.Add(1)
	return true
}

func (r *registry) removeConnection(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.connections[c.viewer.ID] = lo.Without(r.connections[c.viewer.ID], c)
	if len(r.connections[c.viewer.ID]) == 0 {
		delete(r.connections, c.viewer.ID)
	}
	r.active.Done()
}

// findConnections returns the connections that an event addresses.
func (r *registry) findConnections(received event) []*connection {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var found []*connection
	for _, memberID := range received.MemberIDs {
		for _, c := range r.connections[memberID] {
			if received.SessionID == uuid.Nil || received.SessionID == c.viewer.SessionID {
				found = append(found, c)
			}
		}
	}
	return found
}

func (r *registry) countConnections() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	connectionCount := 0
	for _, connections := range r.connections {
		connectionCount += len(connections)
	}
	return connectionCount
}
