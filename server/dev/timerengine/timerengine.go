// Package timerengine is the stand-in converter of the Playwright tests. It ignores the content of an upload whose file
// name contains one of these markers, and ends its job on a timer:
//
//	timer-ready   ready, with the package of a tetrahedron
//	timer-fail    failed with CONVERSION_TIMEOUT
//	timer-flaky   failed on the first attempt, ready on the second
//	timer-hold    processing until the model is deleted
package timerengine

import (
	"context"
	_ "embed"
	"os"
	"path/filepath"
	"regexp"
	"sync"
	"time"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/engine"
	"cutaway/server/internal/failure"
)

const (
	stepCount    = 10
	stepDuration = 300 * time.Millisecond
	heldPercent  = 35
)

// TetrahedronSTL is a small valid model.
//
//go:embed tetrahedron.stl
var TetrahedronSTL []byte

var markerPattern = regexp.MustCompile(`timer-(ready|fail|flaky|hold)`)

// Wrap returns a converter that handles marked uploads itself and passes all others to convertFile.
func Wrap(convertFile engine.ConvertFunc) engine.ConvertFunc {
	var attemptedPaths sync.Map
	return func(ctx context.Context, request convert.Request) (convert.Result, error) {
		marker := markerPattern.FindString(request.FileName)
		switch marker {
		case "":
			return convertFile(ctx, request)
		case "timer-hold":
			request.OnProgress(heldPercent)
			<-ctx.Done()
			return convert.Result{}, ctx.Err()
		}

		if err := simulateProgress(ctx, request.OnProgress); err != nil {
			return convert.Result{}, err
		}
		_, isRetry := attemptedPaths.LoadOrStore(request.InputPath, true)
		if marker == "timer-fail" || (marker == "timer-flaky" && !isRetry) {
			return convert.Result{}, failure.New(failure.ConversionTimeout, "file name has the marker %s", marker)
		}
		return convertTetrahedron(ctx, convertFile, request)
	}
}

func simulateProgress(ctx context.Context, onProgress func(percent int)) error {
	for step := range stepCount {
		onProgress(step * 100 / stepCount)
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(stepDuration):
		}
	}
	return nil
}

func convertTetrahedron(ctx context.Context, convertFile engine.ConvertFunc, request convert.Request) (convert.Result, error) {
	uploadedExtension, _ := convert.MatchFileName(request.FileName)
	request.FileName = "tetrahedron.stl"
	request.InputPath = filepath.Join(request.WorkDirectory, request.FileName)
	if err := os.WriteFile(request.InputPath, TetrahedronSTL, 0o600); err != nil {
		return convert.Result{}, failure.From(err, failure.StorageFailed)
	}
	result, err := convertFile(ctx, request)
	result.SourceFormat = uploadedExtension
	return result, err
}
