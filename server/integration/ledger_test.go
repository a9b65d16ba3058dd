package integration

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
	"cutaway/server/internal/convert"
)

// checkLedger verifies, in one snapshot, what must hold between any two SQL transactions.
func (s *testServer) checkLedger() error {
	var violations string
	err := s.application.Pool.QueryRow(context.Background(), `
		SELECT coalesce(string_agg(violation, '; '), '') FROM (
			SELECT format('user %s has balance %s and transaction sum %s', email, credits, sum(amount))
			FROM users LEFT JOIN credit_transactions ON user_id = users.id GROUP BY users.id
			HAVING credits < 0 OR credits IS DISTINCT FROM sum(amount)
			UNION ALL
			SELECT format('%s model %s has transaction sum %s and open reservation %s', status, models.id, sum(amount), bool_or(reserved))
			FROM models LEFT JOIN credit_transactions ON model_id = models.id GROUP BY models.id
			HAVING sum(amount) IS DISTINCT FROM CASE status WHEN 'failed' THEN 0 ELSE -credit_cost END
			    OR bool_or(reserved) <> (status IN ('uploading', 'queued', 'processing'))
		) AS violations (violation)`).Scan(&violations)
	if err == nil && violations != "" {
		return errors.New(violations)
	}
	return err
}

func pickRandom[T any](random *rand.Rand, items ...T) T {
	return items[random.IntN(len(items))]
}

// performRandomOperation makes one call, whether or not the model's state allows it, or injects one fault.
func (u testUser) performRandomOperation(random *rand.Rand, orderIDs []uuid.UUID) error {
	ctx := u.t.Context()
	page, err := apiclient.Get[api.ModelPage](ctx, u.Client, "/models?limit=4")
	if err != nil {
		return err
	}
	modelID := pickRandom(random, append(page.Models, api.Model{})...).ID
	fileName := pickRandom(random, "part.stl", "corrupt.stl")

	return pickRandom(random,
		func() error {
			return discardResult(u.CreateModel(ctx, fileName, pickRandom[int64](random, 1, 1, 120*megabyte)))
		},
		func() error { return u.PutSource(ctx, modelID, strings.NewReader("x"), 1) },
		func() error { return discardResult(u.StartJob(ctx, modelID)) },
		func() error { return discardResult(u.UploadModel(ctx, fileName, []byte("x"))) },
		func() error { return discardResult(u.RetryJob(ctx, modelID)) },
		func() error { return discardResult(u.RenameModel(ctx, modelID, "Renamed")) },
		func() error { return u.sendRequest(http.MethodGet, apiclient.FormatModelPath(modelID)+"/package") },
		func() error { return u.DeleteModel(ctx, modelID) },
		func() error { return u.server.payOrder(pickRandom(random, orderIDs...), 3) },
		func() error { return u.server.DeleteRedisKeys(ctx) },
		func() error { return u.server.application.Jobs.RecoverLostRuns(ctx, 0) },
		func() error {
			return discardResult(u.server.application.Pool.Exec(ctx,
				`UPDATE models SET updated_at = now() - interval '25 hours' WHERE id = $1`, modelID))
		},
	)()
}

func (u testUser) performRandomOperations(random *rand.Rand, orderIDs []uuid.UUID, operationCount int) error {
	for range operationCount {
		err := u.performRandomOperation(random, orderIDs)
		if refusal, ok := errors.AsType[*apiclient.Error](err); ok && refusal.Status < http.StatusInternalServerError {
			err = nil
		}
		if err := errors.Join(err, u.server.checkLedger()); err != nil {
			return err
		}
	}
	return nil
}

func convertFakeSlowly(ctx context.Context, request convert.Request) (convert.Result, error) {
	time.Sleep(20 * time.Millisecond)
	return convertFake(ctx, request)
}

// Two users act from three devices each while a worker runs. One of them deletes the account halfway.
func TestRandomOperationsKeepLedgerAndFilesConsistent(t *testing.T) {
	const deviceCount, operationCount = 3, 60
	for seed := range uint64(4) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			server := startServer(t)
			stopWorker := server.startWorker(convertFakeSlowly)
			seeds := rand.New(rand.NewPCG(seed, 0))
			var devices errgroup.Group
			for _, user := range []testUser{server.signIn(adaEmail), server.signIn(graceEmail)} {
				var orderIDs []uuid.UUID
				for range 8 {
					orderIDs = append(orderIDs, user.createOrder().OrderID)
				}
				for deviceIndex := range deviceCount {
					random := rand.New(rand.NewPCG(seeds.Uint64(), 0))
					devices.Go(func() error {
						if user.email == graceEmail && deviceIndex == 0 {
							err := user.performRandomOperations(random, orderIDs, operationCount/2)
							return errors.Join(err, user.sendRequest(http.MethodDelete, "/me"))
						}
						return user.performRandomOperations(random, orderIDs, operationCount)
					})
				}
			}
			require.NoError(t, devices.Wait())

			waitUntil(t, func() bool { return server.countRows("models WHERE status IN ('queued', 'processing')") == 0 })
			stopWorker()
			require.NoError(t, server.application.Models.RemoveOrphanedFiles(t.Context()))
			expectedFileCount := server.countRows("models WHERE source_stored") + server.countRows("models WHERE status = 'ready'")
			assert.Len(t, server.listStoredFiles(), expectedFileCount)
			assert.Empty(t, server.log.FindRecords("task failed"))
		})
	}
}
