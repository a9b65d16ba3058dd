package integration

import (
	"archive/zip"
	"bytes"
	"context"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"syscall"
	"time"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/warning"
)

var fakePackage = createZIP(map[string][]byte{"manifest.json": []byte("{}"), "thumbnail.png": []byte("fake thumbnail")})

func createZIP(entries map[string][]byte) []byte {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for name, content := range entries {
		// Writing to memory cannot fail.
		entry, _ := writer.Create(name)
		_, _ = entry.Write(content)
	}
	writer.Close()
	return archive.Bytes()
}

// convertFake fails a file whose name starts with "corrupt", and writes fakePackage for any other.
func convertFake(_ context.Context, request convert.Request) (convert.Result, error) {
	if strings.HasPrefix(request.FileName, "corrupt") {
		return convert.Result{}, failure.New(failure.FileCorrupt, "technical detail about %s", request.InputPath)
	}
	result := convert.Result{
		SourceFormat: "dxf",
		Dimension:    "2d",
		PackageID:    "fake-package",
		SheetCount:   2,
		Warnings:     warning.List{{Code: warning.FileMissing, Detail: "“title\x00block.dwg” is missing."}},
	}
	return result, os.WriteFile(request.OutputPath, fakePackage, 0o600)
}

// blockingConverter reports 40 percent and then blocks until it is released or cancelled.
type blockingConverter struct {
	started  chan struct{}
	released chan struct{}
}

func newBlockingConverter() *blockingConverter {
	return &blockingConverter{started: make(chan struct{}, 100), released: make(chan struct{})}
}

func (b *blockingConverter) convertFile(ctx context.Context, request convert.Request) (convert.Result, error) {
	if err := os.WriteFile(filepath.Join(request.WorkDirectory, "partial"), []byte("partial"), 0o600); err != nil {
		return convert.Result{}, err
	}
	request.OnProgress(40)
	b.started <- struct{}{}
	select {
	case <-ctx.Done():
		return convert.Result{}, ctx.Err()
	case <-b.released:
		return convertFake(ctx, request)
	}
}

// convertOrMisbehave runs in the child process. It misbehaves as the file name says, or else runs the real pipeline.
func convertOrMisbehave(ctx context.Context, request convert.Request) (convert.Result, error) {
	switch request.FileName {
	case "hang.stl":
		time.Sleep(time.Hour)
	case "crash.stl":
		return convert.Result{}, syscall.Kill(os.Getpid(), syscall.SIGKILL)
	case "exit-silently.stl":
		os.Exit(0)
	case "fill-memory.stl":
		memory := bytes.Repeat([]byte{1}, 400<<20)
		time.Sleep(time.Hour)
		runtime.KeepAlive(memory)
	case "fill-disk.stl":
		return convert.Result{}, os.WriteFile(request.OutputPath, make([]byte, 2<<20), 0o600)
	case "write-garbage.stl":
		return convert.Result{Dimension: "3d"}, os.WriteFile(request.OutputPath, []byte("not a ZIP"), 0o600)
	case "write-symlink.zip":
		return convert.Result{Dimension: "3d"}, os.Symlink(request.InputPath, request.OutputPath)
	}
	return convert.Run(ctx, request)
}
