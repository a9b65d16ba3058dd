openapi: 3.0.3
info:
  title: Cutaway API
  version: 1.0.0
  description: >-
    Sign-in, model storage, conversion jobs and credits. Every error is an `Error` object. A model of another user
    answers 404. 1 MB is 1,048,576 bytes.
security:
  - bearerAuth: []

paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a 6-digit sign-in code
      description: The answer is the same whether or not the address has an account. A new code replaces the last one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCodeResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /auth/session:
    post:
      operationId: createSession
      summary: Exchange a sign-in code for an access token
      description: >-
        Creates the user with 5 credits if the address is new. A refused code answers 400 with `CODE_INCORRECT`, or
        with `CODE_EXPIRED` when it is older than 10 minutes, already used or out of attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /auth/logout:
    post:
      operationId: deleteSession
      summary: Revoke the access token of this request
      responses:
        '204': { description: The token is revoked. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /me:
    get:
      operationId: getAccount
      summary: Get the signed-in user
      responses:
        '200':
          description: The user and the storage that their models occupy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/UnexpectedError' }
    delete:
      operationId: deleteAccount
      summary: Delete the user with all models, files, transactions and sessions
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /formats:
    get:
      operationId: listFormats
      summary: List the formats that this server converts
      security: []
      responses:
        '200':
          description: The formats and the upload limits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormatList' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models:
    get:
      operationId: listModels
      summary: List the user's models, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of models.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModelPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/UnexpectedError' }
    post:
      operationId: createModel
      summary: Confirm an upload and reserve its credits
      description: >-
        Refusals with status 400 are `FORMAT_NOT_SUPPORTED`, `FILE_EMPTY`, `FILE_TOO_LARGE`, and `FAILED_STORAGE_FULL`
        while the user's failed models total more than 2 GB.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateModelRequest' }
      responses:
        '201':
          description: The model, in status `uploading`, and the address to PUT its file to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedModel' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '402': { $ref: '#/components/responses/PaymentRequired' }
        '409': { $ref: '#/components/responses/Conflict' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models/{id}:
    parameters:
      - $ref: '#/components/parameters/ModelId'
    get:
      operationId: getModel
      summary: Get a model with its status and progress
      responses:
        '200': { $ref: '#/components/responses/CurrentModel' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/UnexpectedError' }
    patch:
      operationId: renameModel
      summary: Rename a model
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameModelRequest' }
      responses:
        '200': { $ref: '#/components/responses/CurrentModel' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/UnexpectedError' }
    delete:
      operationId: deleteModel
      summary: Delete a model, or cancel its upload or job
      description: Removes the model's files and job. Credits that are still reserved are refunded.
      responses:
        '204': { description: The model is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models/{id}/source:
    parameters:
      - $ref: '#/components/parameters/ModelId'
    put:
      operationId: uploadSource
      summary: Send the source file
      description: >-
        This is the `uploadUrl` of `createModel`. The body is the file itself, under any content type. A body that is
        not exactly `sourceSizeBytes` long answers 400 with `UPLOAD_SIZE_MISMATCH`. Safe to repeat.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The file is stored. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models/{id}/jobs:
    parameters:
      - $ref: '#/components/parameters/ModelId'
    post:
      operationId: startJob
      summary: Queue the conversion of an uploaded file
      description: Answers 409 with `UPLOAD_INCOMPLETE` until the file is stored. Safe to repeat.
      responses:
        '202': { $ref: '#/components/responses/CurrentModel' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/ModelId'
    post:
      operationId: retryJob
      summary: Queue a failed conversion again and reserve its credits again
      description: >-
        A model that is queued, processing or ready is answered unchanged. `Idempotency-Key` also covers a repeat that
        arrives after the retry has failed. Answers 409 with `ATTEMPTS_EXHAUSTED` after the last attempt.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RetryRequest' }
      responses:
        '202': { $ref: '#/components/responses/CurrentModel' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '402': { $ref: '#/components/responses/PaymentRequired' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models/{id}/package:
    parameters:
      - $ref: '#/components/parameters/ModelId'
    get:
      operationId: downloadPackage
      summary: Download the .cadpkg file of a ready model
      description: Supports `Range`, `If-Range` and `If-None-Match`. Answers 409 with `MODEL_NOT_READY` until ready.
      responses:
        '200':
          description: The package.
          content:
            application/zip:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/zip:
              schema: { type: string, format: binary }
        '304': { description: The ETag matches. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /models/{id}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/ModelId'
    get:
      operationId: downloadThumbnail
      summary: Download the thumbnail of a ready model
      description: Supports `Range`, `If-Range` and `If-None-Match`. Answers 409 with `MODEL_NOT_READY` until ready.
      responses:
        '200':
          description: The thumbnail.
          content:
            image/png:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            image/png:
              schema: { type: string, format: binary }
        '304': { description: The ETag matches. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /credits:
    get:
      operationId: getCredits
      summary: Get the balance and the transactions, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The balance and one page of transactions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreditPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /credits/checkout:
    post:
      operationId: createCheckout
      summary: Create an order and get the address of its hosted checkout
      description: Answers 503 with `CHECKOUT_UNAVAILABLE` on a server that does not sell credits.
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /credits/webhook:
    post:
      operationId: receivePaymentEvent
      summary: Credit a paid order
      description: >-
        Called by the operator's checkout. An order is credited once, however often its event arrives. Events of other
        types than `order.paid` are acknowledged and ignored.
      security:
        - webhookSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentEvent' }
      responses:
        '204': { description: The event is processed. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/UnexpectedError' }

  /healthz:
    get:
      operationId: checkLiveness
      summary: Check that the process serves requests
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }

  /readyz:
    get:
      operationId: checkReadiness
      summary: Check that PostgreSQL, Redis and the storage directory are reachable
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
    webhookSignature:
      type: apiKey
      in: header
      name: webhook-signature
      description: A Standard Webhooks signature over `webhook-id`, `webhook-timestamp` and the body.

  parameters:
    ModelId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, pattern: '^[0-9]{1,18}$' }
    Limit:
      name: limit
      in: query
      description: Items per page, 100 if omitted.
      schema: { type: integer, minimum: 1, maximum: 500 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A value unique to one user action. A repeated request with the same value has no further effect.
      schema: { type: string, pattern: '^[!-~]{1,128}$' }

  responses:
    CurrentModel:
      description: The model in its current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Model' }
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    BadRequest:
      description: The request is not valid.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: The credentials are missing, expired or revoked (`UNAUTHORIZED`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    PaymentRequired:
      description: The balance is lower than the cost (`INSUFFICIENT_CREDITS`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: The resource does not exist or belongs to another user (`NOT_FOUND`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: The state of the resource does not allow the request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooManyRequests:
      description: A rate limit is exceeded (`RATE_LIMITED`).
      headers:
        Retry-After:
          description: Seconds until the request is allowed again.
          required: true
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: A service that the request needs is unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnexpectedError:
      description: Any other error, such as `REQUEST_TOO_LARGE` (413) or `INTERNAL_ERROR` (500).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: A technical description. Clients choose the text for users by `code`.

    ErrorCode:
      type: string
      description: The cause of a refused request, or, from `FORMAT_NOT_SUPPORTED` on, of a failed conversion.
      enum:
        - INVALID_REQUEST
        - REQUEST_TOO_LARGE
        - UNAUTHORIZED
        - NOT_FOUND
        - RATE_LIMITED
        - INTERNAL_ERROR
        - SERVICE_UNAVAILABLE
        - EMAIL_INVALID
        - CODE_INCORRECT
        - CODE_EXPIRED
        - MAIL_UNAVAILABLE
        - NAME_INVALID
        - FILE_EMPTY
        - FILE_TOO_LARGE
        - FAILED_STORAGE_FULL
        - INSUFFICIENT_CREDITS
        - IDEMPOTENCY_KEY_REUSED
        - UPLOAD_SIZE_MISMATCH
        - UPLOAD_INCOMPLETE
        - MODEL_NOT_READY
        - ATTEMPTS_EXHAUSTED
        - CHECKOUT_UNAVAILABLE
        - FORMAT_NOT_SUPPORTED
        - FILE_CORRUPT
        - FILE_ENCRYPTED
        - VERSION_NOT_SUPPORTED
        - NO_GEOMETRY
        - NO_DISPLAY_GEOMETRY
        - GEOMETRY_NOT_SUPPORTED
        - REFERENCED_FILES_MISSING
        - ROOT_FILE_AMBIGUOUS
        - ROOT_FILE_NOT_FOUND
        - ARCHIVE_INVALID
        - ARCHIVE_TOO_LARGE
        - MODEL_TOO_LARGE
        - CONVERSION_TIMEOUT
        - CONVERSION_OUT_OF_MEMORY
        - CONVERTER_CRASHED
        - CONVERTER_UNAVAILABLE
        - STORAGE_FAILED
        - WORKER_LOST

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          description: Trimmed and compared without case. A malformed address answers `EMAIL_INVALID`.

    SignInCodeResponse:
      type: object
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: { type: integer }
        resendAfterSeconds:
          type: integer
          description: How long the app waits before it offers to send another code.

    SessionRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string, pattern: '^[0-9]{6}$' }

    Session:
      type: object
      required: [accessToken, user]
      properties:
        accessToken: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required: [id, email, displayName, credits, createdAt, deletionRequested]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        credits: { type: integer, minimum: 0 }
        createdAt: { type: string, format: date-time }
        deletionRequested:
          type: boolean
          description: False in every answer, because `deleteAccount` removes the user at once.

    Account:
      allOf:
        - $ref: '#/components/schemas/User'
        - type: object
          required: [storageUsedBytes]
          properties:
            storageUsedBytes:
              type: integer
              format: int64
              description: The size of the user's source files and packages.

    Dimension:
      type: string
      enum: ['2d', '3d']

    Format:
      type: object
      required: [name, category, extensions, dimension]
      properties:
        name: { type: string, example: STEP }
        category:
          type: string
          description: The heading under which the app lists the format.
        extensions:
          type: array
          description: Lower case, without the dot.
          items: { type: string }
        dimension: { $ref: '#/components/schemas/Dimension' }

    FormatList:
      type: object
      required: [formats, maxSourceSizeBytes, bytesPerCredit]
      properties:
        formats:
          type: array
          items: { $ref: '#/components/schemas/Format' }
        maxSourceSizeBytes: { type: integer, format: int64 }
        bytesPerCredit: { type: integer, format: int64 }

    ModelStatus:
      type: string
      enum: [uploading, queued, processing, ready, failed]

    StatusChange:
      type: object
      required: [status, at]
      properties:
        status: { $ref: '#/components/schemas/ModelStatus' }
        at: { type: string, format: date-time }

    Warning:
      type: object
      description: Something that the conversion left out or assumed.
      required: [code, detail]
      properties:
        code: { type: string }
        detail:
          type: string
          description: A sentence for users.

    Model:
      type: object
      required:
        - id
        - ownerId
        - name
        - fileName
        - sourceFormat
        - sourceSizeBytes
        - dimension
        - origin
        - status
        - statusHistory
        - progress
        - attempt
        - maxAttempts
        - errorCode
        - missingFiles
        - rootCandidates
        - warnings
        - creditCost
        - creditsCharged
        - packageId
        - processedPath
        - thumbnailPath
        - processedSizeBytes
        - unpackedSizeBytes
        - componentCount
        - triangleCount
        - sheetCount
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 120 }
        fileName:
          type: string
          description: The name of the uploaded file.
        sourceFormat:
          type: string
          description: The lower-case extension. Conversion corrects it by content, and to the root file of a ZIP.
        sourceSizeBytes: { type: integer, format: int64 }
        dimension: { $ref: '#/components/schemas/Dimension' }
        origin:
          type: string
          description: The server holds only uploads. Models of origin `shared` exist on devices alone.
          enum: [upload, shared]
        status: { $ref: '#/components/schemas/ModelStatus' }
        statusHistory:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/StatusChange' }
        progress:
          type: integer
          description: Progress of the conversion in percent.
          minimum: 0
          maximum: 100
        attempt:
          type: integer
          description: Attempts used, including a running one. 0 while uploading.
        maxAttempts: { type: integer }
        errorCode:
          description: Set in status `failed`.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ErrorCode'
        missingFiles:
          type: array
          description: With `REFERENCED_FILES_MISSING`, the files that the upload lacks.
          items: { type: string }
        rootCandidates:
          type: array
          description: With `ROOT_FILE_AMBIGUOUS`, the paths in the ZIP that `retryJob` accepts as `rootPath`.
          items: { type: string }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/Warning' }
        creditCost:
          type: integer
          description: The credits that each attempt reserves, and that a failure refunds.
        creditsCharged:
          type: integer
          description: 0 until the model is ready.
        packageId:
          type: string
          nullable: true
          description: The `packageId` of the manifest. This and the fields down to `sheetCount` are null until ready.
        processedPath:
          type: string
          nullable: true
          description: The path of `downloadPackage`, relative to the API's address.
        thumbnailPath:
          type: string
          nullable: true
          description: The path of `downloadThumbnail`. Also null if the package has no thumbnail.
        processedSizeBytes: { type: integer, format: int64, nullable: true }
        unpackedSizeBytes: { type: integer, format: int64, nullable: true }
        componentCount: { type: integer, nullable: true }
        triangleCount: { type: integer, nullable: true }
        sheetCount: { type: integer, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    ModelPage:
      type: object
      required: [models, nextCursor]
      properties:
        models:
          type: array
          items: { $ref: '#/components/schemas/Model' }
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.

    CreateModelRequest:
      type: object
      required: [fileName, sourceSizeBytes]
      properties:
        fileName:
          type: string
          description: The model is named after it, without the extension.
          minLength: 1
          maxLength: 255
        sourceSizeBytes: { type: integer, format: int64, minimum: 0 }

    CreatedModel:
      type: object
      required: [model, uploadUrl]
      properties:
        model: { $ref: '#/components/schemas/Model' }
        uploadUrl:
          type: string
          description: The absolute address of `uploadSource`. It needs the bearer token.

    RenameModelRequest:
      type: object
      required: [name]
      properties:
        name:
          type: string
          description: 1 to 120 characters after trimming, or the answer is `NAME_INVALID`.

    RetryRequest:
      type: object
      properties:
        rootPath:
          type: string
          description: One of the model's `rootCandidates`. Such a retry uses no attempt.

    CreditReason:
      type: string
      enum: [signup, purchase, processing, refund]

    CreditTransaction:
      type: object
      required: [id, userId, amount, reason, modelId, modelName, reserved, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        amount: { type: integer }
        reason: { $ref: '#/components/schemas/CreditReason' }
        modelId:
          type: string
          format: uuid
          nullable: true
          description: Null for `signup` and `purchase`, and once the model is deleted.
        modelName:
          type: string
          nullable: true
          description: The model's current name. Null when `modelId` is.
        reserved:
          type: boolean
          description: True for a `processing` transaction that is neither charged nor refunded yet.
        createdAt: { type: string, format: date-time }

    CreditPage:
      type: object
      required: [balance, checkoutAvailable, transactions, nextCursor]
      properties:
        balance: { type: integer, minimum: 0 }
        checkoutAvailable:
          type: boolean
          description: Whether this server sells credits.
        transactions:
          type: array
          items: { $ref: '#/components/schemas/CreditTransaction' }
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.

    Checkout:
      type: object
      required: [orderId, checkoutUrl]
      properties:
        orderId: { type: string, format: uuid }
        checkoutUrl: { type: string }

    PaymentEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, example: order.paid }
        data:
          type: object
          description: An `order.paid` event needs both properties.
          properties:
            orderId: { type: string, format: uuid }
            credits: { type: integer, minimum: 1, maximum: 100000 }
