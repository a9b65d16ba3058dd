package integration

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
	"cutaway/server/internal/config"
)

func (s *testServer) requestCode(email string) string {
	s.t.Helper()
	require.NoError(s.t, s.anonymous.RequestCode(s.t.Context(), email))
	return s.SMTP.GetSignInCode(email)
}

func (s *testServer) submitCode(email, code string) error {
	return discardResult(s.anonymous.CreateSession(s.t.Context(), email, code))
}

func (s *testServer) requestCodeFrom(clientIP string) error {
	return discardResult(s.anonymous.Send(s.t.Context(), apiclient.Request{
		Method: http.MethodPost,
		Path:   "/auth/code",
		Header: http.Header{"X-Forwarded-For": {clientIP}},
		JSON:   api.SignInCodeRequest{Email: adaEmail},
	}))
}

func deriveIncorrectCode(code string) string {
	number, _ := strconv.Atoi(code)
	return fmt.Sprintf("%06d", (number+1)%1_000_000)
}

func TestFirstSignInCreatesUserWithFiveCredits(t *testing.T) {
	user := startServer(t).signIn(adaEmail)

	actual := getJSON[api.Account](user, "/me")

	assert.Equal(t, adaEmail, actual.Email)
	assert.Equal(t, "ada", actual.DisplayName)
	assert.Equal(t, 5, actual.Credits)
	assert.Empty(t, getJSON[api.ModelPage](user, "/models").Models)
}

func TestSecondSignInGrantsNothing(t *testing.T) {
	server := startServer(t)
	server.signIn(adaEmail)

	assert.Equal(t, []int{5}, server.signIn(adaEmail).listAmounts())
}

func TestAddressIsTrimmedAndComparedWithoutCase(t *testing.T) {
	server := startServer(t)
	server.signIn(adaEmail)

	require.NoError(t, server.anonymous.RequestCode(t.Context(), " Ada@Cutaway.TEST\n"))
	require.NoError(t, server.submitCode("ADA@cutaway.test ", server.SMTP.GetSignInCode(adaEmail)))

	assert.Equal(t, 1, server.countRows("users"))
}

func TestMalformedAddressIsRefused(t *testing.T) {
	server := startServer(t)
	for _, address := range []string{"", "ada", "ada@host", "Ada <ada@cutaway.test>", "ada@cutaway.test\r\nBcc: grace@cutaway.test"} {
		requireRefusal(t, server.anonymous.RequestCode(t.Context(), address), 400, "EMAIL_INVALID")
	}
}

func TestAnswersDoNotRevealWhetherAccountExists(t *testing.T) {
	server := startServer(t)
	server.signIn(adaEmail)

	for _, email := range []string{adaEmail, graceEmail} {
		requireRefusal(t, server.submitCode(email, "123456"), 400, "CODE_EXPIRED")
		requireRefusal(t, server.submitCode(email, deriveIncorrectCode(server.requestCode(email))), 400, "CODE_INCORRECT")
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(adaEmail)

	actual := countConcurrentResults(4, func() error { return server.submitCode(adaEmail, code) })

	assert.Equal(t, map[string]int{"OK": 1, "CODE_EXPIRED": 3}, actual)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(adaEmail)

	actual := countConcurrentResults(20, func() error { return server.submitCode(adaEmail, deriveIncorrectCode(code)) })

	assert.Equal(t, map[string]int{"CODE_INCORRECT": 5, "CODE_EXPIRED": 15}, actual)
	requireRefusal(t, server.submitCode(adaEmail, code), 400, "CODE_EXPIRED")
}

func TestNewCodeHasNewAttempts(t *testing.T) {
	server := startServer(t)
	incorrectCode := deriveIncorrectCode(server.requestCode(adaEmail))
	for range 5 {
		requireRefusal(t, server.submitCode(adaEmail, incorrectCode), 400, "CODE_INCORRECT")
	}

	assert.NoError(t, server.submitCode(adaEmail, server.requestCode(adaEmail)))
}

func TestCodeLastsTenMinutes(t *testing.T) {
	server := startServer(t)
	adaCode, graceCode := server.requestCode(adaEmail), server.requestCode(graceEmail)

	server.executeSQL(`UPDATE sign_in_codes SET expires_at = expires_at - interval '9 minutes' WHERE email = $1`, adaEmail)
	server.executeSQL(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = $1`, graceEmail)

	assert.NoError(t, server.submitCode(adaEmail, adaCode))
	requireRefusal(t, server.submitCode(graceEmail, graceCode), 400, "CODE_EXPIRED")
}

func TestAddressLimitHoldsAcrossAPIProcesses(t *testing.T) {
	server := startServer(t, config.Environment{"SIGN_IN_CODES_PER_ADDRESS": "2"})
	secondAPI, _ := server.startAPI(server.openApplication())
	require.NoError(t, server.anonymous.RequestCode(t.Context(), adaEmail))
	require.NoError(t, secondAPI.RequestCode(t.Context(), adaEmail))

	refusal := requireRefusal(t, secondAPI.RequestCode(t.Context(), adaEmail), 429, "RATE_LIMITED")

	retryAfterSeconds, err := strconv.Atoi(refusal.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 3600, retryAfterSeconds, 120)
	assert.NoError(t, secondAPI.RequestCode(t.Context(), graceEmail))
}

func TestClientLimitCountsCodeRequestsAndSignIns(t *testing.T) {
	server := startServer(t, config.Environment{"SIGN_IN_REQUESTS_PER_CLIENT": "2"})
	server.signIn(adaEmail)

	requireRefusal(t, server.anonymous.RequestCode(t.Context(), graceEmail), 429, "RATE_LIMITED")
	requireRefusal(t, server.submitCode(graceEmail, "123456"), 429, "RATE_LIMITED")
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	server := startServer(t, config.Environment{"SIGN_IN_REQUESTS_PER_CLIENT": "1"})
	require.NoError(t, server.requestCodeFrom("192.0.2.1"))

	requireRefusal(t, server.requestCodeFrom("192.0.2.2"), 429, "RATE_LIMITED")
}

func TestClientsBehindTrustedProxyAreCountedSeparately(t *testing.T) {
	server := startServer(t, config.Environment{"SIGN_IN_REQUESTS_PER_CLIENT": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	require.NoError(t, server.requestCodeFrom("192.0.2.1"))

	assert.NoError(t, server.requestCodeFrom("192.0.2.2"))
	requireRefusal(t, server.requestCodeFrom("192.0.2.1"), 429, "RATE_LIMITED")
}

func TestIPv6ClientIsCountedByPrefix(t *testing.T) {
	server := startServer(t, config.Environment{"SIGN_IN_REQUESTS_PER_CLIENT": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	require.NoError(t, server.requestCodeFrom("2001:db8:0:1::1"))

	requireRefusal(t, server.requestCodeFrom("2001:db8:0:1::2"), 429, "RATE_LIMITED")
	assert.NoError(t, server.requestCodeFrom("2001:db8:0:2::1"))
}

func TestCodeRequestReportsSMTPOutage(t *testing.T) {
	server := startServer(t)
	server.SMTP.IsUnavailable.Store(true)

	requireRefusal(t, server.anonymous.RequestCode(t.Context(), adaEmail), 503, "MAIL_UNAVAILABLE")
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(adaEmail), server.signIn(adaEmail)

	require.NoError(t, phone.sendRequest(http.MethodPost, "/auth/logout"))

	requireRefusal(t, phone.sendRequest(http.MethodGet, "/me"), 401, "UNAUTHORIZED")
	assert.NoError(t, tablet.sendRequest(http.MethodGet, "/me"))
}

func TestTokenNeedsValidSignatureAndExpiry(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.AccessToken, &claims)
	require.NoError(t, err)
	sendWithToken := func(method jwt.SigningMethod, key any, lifetime time.Duration) error {
		claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(lifetime))
		user.AccessToken, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return user.sendRequest(http.MethodGet, "/me")
	}
	secret := []byte(server.Environment["JWT_SECRET"])

	assert.NoError(t, sendWithToken(jwt.SigningMethodHS256, secret, time.Hour))
	requireRefusal(t, sendWithToken(jwt.SigningMethodHS256, secret, -time.Minute), 401, "UNAUTHORIZED")
	requireRefusal(t, sendWithToken(jwt.SigningMethodHS256, []byte("another secret"), time.Hour), 401, "UNAUTHORIZED")
	requireRefusal(t, sendWithToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, time.Hour), 401, "UNAUTHORIZED")
}

func TestDatabaseErrorDoesNotEndSession(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	server.executeSQL(`ALTER TABLE sessions RENAME TO unavailable_sessions`)

	refusal := requireRefusal(t, user.sendRequest(http.MethodGet, "/me"), 500, "INTERNAL_ERROR")

	assert.JSONEq(t, `{"code": "INTERNAL_ERROR", "message": "internal server error"}`, string(refusal.Body))
}

func TestLogHasNoTokenCodeOrAddress(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	user.getBalance()
	waitUntil(t, func() bool { return len(server.log.FindRecords("request")) == 3 })

	assert.NotContains(t, server.log.String(), user.AccessToken)
	assert.NotContains(t, server.log.String(), adaEmail)
	assert.NotRegexp(t, `\b`+server.SMTP.GetSignInCode(adaEmail)+`\b`, server.log.String())
}
