package realtime

import (
	"errors"
	"regexp"

	"github.com/zishang520/engine.io/v2/types"
	"github.com/zishang520/socket.io-go-parser/v2/parser"
)

// The starts of the two packets that a client needs, both in the main namespace.
var (
	connectPattern = regexp.MustCompile(`^0(\{|$)`)
	eventPattern   = regexp.MustCompile(`^2\d*\[`)
)

var errUnsupportedPacket = errors.New("packet must be the first CONNECT or an EVENT with a payload")

type strictParser struct {
	parser.Parser
}

func newStrictParser() strictParser {
	return strictParser{parser.NewParser()}
}

func (p strictParser) NewDecoder() parser.Decoder {
	return &strictDecoder{Decoder: p.Parser.NewDecoder()}
}

// strictDecoder decodes the packets of one connection. An error closes that connection.
type strictDecoder struct {
	parser.Decoder
	hasConnectPacket bool
}

func (d *strictDecoder) Add(data any) error {
	// Binary attachments are buffered without limit.
	text, isText := data.(*types.StringBuffer)
	if !isText {
		return errUnsupportedPacket
	}
	// An EVENT or ACK without a payload crashes the process, and a repeated CONNECT leaks sockets.
	expectedPattern := eventPattern
	if !d.hasConnectPacket {
		expectedPattern, d.hasConnectPacket = connectPattern, true
	}
	if !expectedPattern.Match(text.Bytes()) {
		return errUnsupportedPacket
	}
	return d.Decoder.Add(text)
}
