package engine

import (
	"bufio"
	"context"
	"io"
	"log"
	"os"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/convert"
)

func TestMain(m *testing.M) {
	if !IsChild() {
		m.Run()
	} else if err := RunChild(context.Background(), runSlowProgram); err != nil {
		log.Fatal(err)
	}
}

func runSlowProgram(context.Context, convert.Request) (convert.Result, error) {
	program := exec.Command("sh", "-c", "echo started; sleep 20; echo finished")
	program.Stdout = os.Stdout
	return convert.Result{}, program.Run()
}

func TestChildKillsItsProgramsWhenParentDies(t *testing.T) {
	child := exec.Command(os.Args[0], childCommand)
	child.SysProcAttr = &syscall.SysProcAttr{Setsid: true}
	stdin, err := child.StdinPipe()
	require.NoError(t, err)
	stdout, err := child.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, child.Start())
	_, err = io.WriteString(stdin, "{}")
	require.NoError(t, err)
	lines := bufio.NewScanner(stdout)
	require.True(t, lines.Scan())

	stdin.Close()

	assert.False(t, lines.Scan(), "the program is still running")
	assert.ErrorContains(t, child.Wait(), "killed")
}
