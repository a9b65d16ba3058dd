package cluster

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"strings"
	"sync"
	"time"
)

// Process is a running `cutaway api` or `cutaway worker`.
type Process struct {
	// BaseURL is the address of an API process.
	BaseURL string
	Log     *Log
	PID     int

	command *exec.Cmd
	exited  chan struct{}
	exitErr error
}

// StartProcess runs executable with the command "api" or "worker", and waits until the process logs that it has started.
func (c *Cluster) StartProcess(executable, command string) (*Process, error) {
	process := &Process{Log: &Log{}, command: exec.Command(executable, command), exited: make(chan struct{})}
	for name, value := range c.Environment {
		process.command.Env = append(process.command.Env, name+"="+value)
	}
	process.command.Stderr = process.Log
	if err := process.command.Start(); err != nil {
		return nil, err
	}
	process.PID = process.command.Process.Pid
	go func() {
		process.exitErr = process.command.Wait()
		close(process.exited)
	}()

	startMessage := map[string]string{"api": "API started", "worker": "worker started"}[command]
	for {
		select {
		case <-process.exited:
			return nil, fmt.Errorf("cutaway %s exited at startup: %w: %s", command, process.exitErr, process.Log)
		case <-time.After(10 * time.Millisecond):
		}
		if records := process.Log.FindRecords(startMessage); len(records) > 0 {
			process.BaseURL = "http://" + records[0].Address
			return process, nil
		}
	}
}

// Stop sends signal, waits for the process and returns its exit error. It may be called again.
func (p *Process) Stop(signal os.Signal) error {
	// The signal fails only for a process that has already exited.
	_ = p.command.Process.Signal(signal)
	<-p.exited
	return p.exitErr
}

// Kill ends the process at once, as a crash would.
func (p *Process) Kill() {
	// The exit error only names the signal.
	_ = p.Stop(os.Kill)
}

// LogRecord holds the attributes of a JSON log line that callers need.
type LogRecord struct {
	Message string `json:"msg"`
	Address string `json:"address"`
	ModelID string `json:"modelId"`
	Outcome string `json:"outcome"`
}

// Log is a buffer that can be read while it is written.
type Log struct {
	mutex sync.Mutex
	data  bytes.Buffer
}

func (l *Log) Write(chunk []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.data.Write(chunk)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.data.String()
}

// FindRecords returns the records with the given message.
func (l *Log) FindRecords(message string) []LogRecord {
	var records []LogRecord
	for line := range strings.Lines(l.String()) {
		var record LogRecord
		if json.Unmarshal([]byte(line), &record) == nil && record.Message == message {
			records = append(records, record)
		}
	}
	return records
}
