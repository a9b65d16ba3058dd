package engine

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"sync"
	"syscall"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/failure"
)

const childCommand = "run-conversion-child"

// IsChild reports whether an Engine started this process.
func IsChild() bool {
	return len(os.Args) == 2 && os.Args[1] == childCommand
}

// RunChild performs the conversion that the parent Engine requests, with convertFile.
func RunChild(ctx context.Context, convertFile ConvertFunc) error {
	// If the whole machine runs out of memory, Linux then kills a converter rather than the worker or the database.
	// Other systems have no such file.
	_ = os.WriteFile("/proc/self/oom_score_adj", []byte("1000"), 0)

	var request convert.Request
	if err := json.NewDecoder(os.Stdin).Decode(&request); err != nil {
		return fmt.Errorf("decode conversion request: %w", err)
	}
	go exitWithParent()

	var outputMutex sync.Mutex
	writeEvent := func(next event) error {
		outputMutex.Lock()
		defer outputMutex.Unlock()
		return json.NewEncoder(os.Stdout).Encode(next)
	}
	// If a progress event cannot be written, neither can the final event, whose error is returned.
	request.OnProgress = func(percent int) { _ = writeEvent(event{ProgressPercent: &percent}) }

	result, err := convertFile(ctx, request)
	if err != nil {
		return writeEvent(event{Failure: failure.From(err, failure.ConverterCrashed)})
	}
	return writeEvent(event{Result: &result})
}

// exitWithParent kills this process group, which includes the converter programs, once the parent's end of standard
// input closes. That happens however the parent dies.
func exitWithParent() {
	_, _ = io.Copy(io.Discard, os.Stdin)
	// An Engine makes its unconfined child the leader of a new group. In any other case no such group exists.
	_ = syscall.Kill(-os.Getpid(), syscall.SIGKILL)
	os.Exit(1)
}
