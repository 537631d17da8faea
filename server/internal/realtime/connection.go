package realtime

import (
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	// A client that falls this many events behind is disconnected, and refetches on reconnect.
	outboundCapacity = 32
	// Clients send nothing but control frames, whose payload is at most 125 bytes.
	readBufferSize = 128
)

// The small read buffer and the pooled write buffers reduce an idle socket's memory.
var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   readBufferSize,
	WriteBufferPool:  &sync.Pool{},
	// The credential is a bearer token, which a browser never attaches for another site.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of Hub.Serve writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// connection is one client's socket. Only writeMessages writes to it.
type connection struct {
	subscriber Subscriber
	socket     *websocket.Conn
	outbound   chan []byte
	closeCodes chan int
}

func newConnection(subscriber Subscriber) *connection {
	return &connection{
		subscriber: subscriber,
		outbound:   make(chan []byte, outboundCapacity),
		closeCodes: make(chan int, 1),
	}
}

// send never blocks, so a slow client cannot delay the others.
func (c *connection) send(message []byte) {
	select {
	case c.outbound <- message:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The first closeCode wins.
func (c *connection) requestClose(closeCode int) {
	select {
	case c.closeCodes <- closeCode:
	default:
	}
}

// readMessages processes pongs and close frames until the client disconnects or times out.
func (c *connection) readMessages() {
	defer c.requestClose(websocket.CloseGoingAway)

	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetReadLimit(readBufferSize)
	c.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.socket.NextReader()
	}
}

// writeMessages sends events and pings until a write fails or a close is requested.
func (c *connection) writeMessages() {
	defer c.socket.Close()

	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err := error(nil); err == nil; {
		select {
		case message := <-c.outbound:
			err = c.writeFrame(websocket.TextMessage, message)
		case <-pingTicker.C:
			err = c.writeFrame(websocket.PingMessage, nil)
		case closeCode := <-c.closeCodes:
			_ = c.writeFrame(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
			return
		}
	}
}

func (c *connection) writeFrame(messageType int, payload []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(messageType, payload)
}
