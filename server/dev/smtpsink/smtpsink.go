// Package smtpsink is an SMTP server on loopback that keeps the mail it receives, for tests and the benchmark.
package smtpsink

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"

	"cutaway/server/internal/config"
)

var signInCodePattern = regexp.MustCompile(`(?m)^\d{6}\b`)

// Message is one decoded mail.
type Message struct {
	Header  mail.Header
	Subject string
	// Bodies maps a media type, such as text/html, to the content of that part.
	Bodies map[string]string
}

// Server is a running sink.
type Server struct {
	// IsUnavailable makes the server refuse mail with a temporary error, and RefusedCount counts those refusals.
	IsUnavailable atomic.Bool
	RefusedCount  atomic.Int64

	listener net.Listener
	mutex    sync.Mutex
	inboxes  map[string][]Message
}

// Start listens on a free port and adds the settings that send mail there to environment.
func Start(environment config.Environment) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	sink := &Server{listener: listener, inboxes: make(map[string][]Message)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{sink: sink}, nil }))
	// Serve returns when Close closes the listener.
	go func() { _ = server.Serve(listener) }()

	environment["SMTP_HOST"], environment["SMTP_PORT"], err = net.SplitHostPort(listener.Addr().String())
	environment["SMTP_TLS"] = "none"
	environment["SMTP_USERNAME"] = ""
	environment["MAIL_FROM"] = "Cutaway <no-reply@cutaway.test>"
	return sink, err
}

// Close stops accepting connections.
func (s *Server) Close() {
	s.listener.Close()
}

// ListMessages returns the mail that was delivered to recipient, oldest first.
func (s *Server) ListMessages(recipient string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.inboxes[recipient])
}

// GetSignInCode returns the last code that was delivered to recipient, or "" if there is none.
func (s *Server) GetSignInCode(recipient string) string {
	for _, message := range slices.Backward(s.ListMessages(recipient)) {
		if code := signInCodePattern.FindString(message.Bodies["text/plain"]); code != "" {
			return code
		}
	}
	return ""
}

type session struct {
	sink       *Server
	recipients []string
}

func (s *session) Reset()        { s.recipients = nil }
func (s *session) Logout() error { return nil }

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.sink.IsUnavailable.Load() {
		s.sink.RefusedCount.Add(1)
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := decodeMessage(content)
	if err != nil {
		return err
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.sink.inboxes[recipient] = append(s.sink.inboxes[recipient], message)
	}
	return nil
}

func decodeMessage(content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	_, parameters, typeErr := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err := errors.Join(subjectErr, typeErr); err != nil {
		return Message{}, err
	}

	message := Message{Header: parsed.Header, Subject: subject, Bodies: make(map[string]string)}
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, err
		}
		mediaType, _, typeErr := mime.ParseMediaType(part.Header.Get("Content-Type"))
		body, readErr := io.ReadAll(part)
		if err := errors.Join(typeErr, readErr); err != nil {
			return Message{}, err
		}
		message.Bodies[mediaType] = string(body)
	}
}
