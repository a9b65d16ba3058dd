// Package engine runs each conversion in a child process, so that no file can take a worker down. The child is this
// same executable: it reads one convert.Request from standard input and writes events to standard output, as JSON.
package engine

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/sandbox"
)

const (
	maxEventBytes  = 16 << 20
	maxStderrBytes = 8 << 10
)

// ConvertFunc has the contract of convert.Run.
type ConvertFunc func(ctx context.Context, request convert.Request) (convert.Result, error)

// Engine starts the child processes.
type Engine struct {
	// Executable is a program whose main function calls RunChild when IsChild is true.
	Executable  string
	Limits      sandbox.Limits
	Confinement *sandbox.Confinement
}

// event is one message from the child. Exactly one field is set.
type event struct {
	ProgressPercent *int            `json:"progressPercent,omitempty"`
	Result          *convert.Result `json:"result,omitempty"`
	Failure         *failure.Error  `json:"failure,omitempty"`
}

// Convert is a ConvertFunc. request.OutputPath must lie in request.WorkDirectory, the only directory that a confined
// child can write.
func (e *Engine) Convert(ctx context.Context, request convert.Request) (convert.Result, error) {
	stderr := &headBuffer{}
	lastEvent, err := e.runChildProcess(ctx, request, stderr)
	switch {
	case ctx.Err() != nil:
		return convert.Result{}, ctx.Err()
	case err != nil:
		return convert.Result{}, failure.New(classifyExit(err, stderr.String()), "%v: %s", err, stderr)
	case lastEvent.Failure != nil:
		return convert.Result{}, lastEvent.Failure
	case lastEvent.Result != nil:
		return *lastEvent.Result, nil
	default:
		return convert.Result{}, failure.New(failure.ConverterCrashed, "child process exited without a result: %s", stderr)
	}
}

func (e *Engine) runChildProcess(ctx context.Context, request convert.Request, stderr io.Writer) (event, error) {
	// The write end stays open until the child has exited. The child takes end of input as the death of this process.
	stdinReader, stdinWriter, err := os.Pipe()
	if err != nil {
		return event{}, err
	}
	defer stdinReader.Close()
	defer stdinWriter.Close()
	// A failed write means that the child has exited, which sandbox.Run reports.
	go func() { _ = json.NewEncoder(stdinWriter).Encode(request) }()

	eventReader, eventWriter := io.Pipe()
	lastEvent := make(chan event, 1)
	go func() {
		defer eventReader.Close()
		lastEvent <- readEvents(eventReader, request.OnProgress)
	}()

	err = sandbox.Run(ctx, sandbox.Command{
		Arguments:  []string{e.Executable, childCommand},
		Directory:  request.WorkDirectory,
		InputPaths: []string{request.InputPath},
		// The garbage collector works harder near this soft limit, before the hard limit kills the process.
		Environment: []string{fmt.Sprintf("GOMEMLIMIT=%d", e.Limits.MemoryBytes/4*3)},
		Stdin:       stdinReader,
		Stdout:      eventWriter,
		Stderr:      stderr,
		Limits:      e.Limits,
		Confinement: e.Confinement,
	})
	eventWriter.Close()
	return <-lastEvent, err
}

// readEvents forwards progress and returns the last event before the stream ends or becomes invalid.
func readEvents(stream io.Reader, onProgress func(percent int)) event {
	decoder := json.NewDecoder(io.LimitReader(stream, maxEventBytes))
	var last event
	for {
		var next event
		if decoder.Decode(&next) != nil {
			return last
		}
		if next.ProgressPercent != nil && onProgress != nil {
			onProgress(*next.ProgressPercent)
		}
		last = next
	}
}

func classifyExit(err error, stderr string) failure.Code {
	switch {
	case errors.Is(err, sandbox.ErrTimeLimit):
		return failure.ConversionTimeout
	// The Go runtime aborts with this text when a single allocation exceeds what the kernel grants.
	case errors.Is(err, sandbox.ErrMemoryLimit), strings.Contains(stderr, "runtime: out of memory"):
		return failure.ConversionOutOfMemory
	case errors.Is(err, sandbox.ErrDiskLimit):
		return failure.ModelTooLarge
	default:
		return failure.ConverterCrashed
	}
}

// headBuffer keeps the first maxStderrBytes bytes, which is where a Go program prints the cause of a crash.
type headBuffer struct {
	data bytes.Buffer
}

func (b *headBuffer) Write(chunk []byte) (int, error) {
	b.data.Write(chunk[:min(len(chunk), maxStderrBytes-b.data.Len())])
	return len(chunk), nil
}

func (b *headBuffer) String() string { return b.data.String() }
