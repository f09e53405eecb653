import { endpoints } from "@meumocho/contracts";
import { Validator } from "@seriousme/openapi-schema-validator";
import { beforeAll, describe, expect, it } from "vitest";

import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

let openApiDocument;
let operations;

beforeAll(async () => {
  openApiDocument = await getSuccessBody(createApiClient(server).get("/openapi.json"));
  operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.values(pathItem).map((operation) => ({ path, ...operation })),
  );
});

function getOperation(operationId) {
  return operations.find((operation) => operation.operationId === operationId);
}

function listParameterNames({ parameters }, location) {
  return parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
}

describe("GET /openapi.json", () => {
  it("conforms to the OpenAPI 3.1 schema", async () => {
    expect(await new Validator().validate(openApiDocument)).toEqual({ valid: true });
  });

  it("has one operation for each declared endpoint", () => {
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
      Object.keys(endpoints).sort(),
    );
  });

  it("declares exactly the placeholders of each path as its path parameters", () => {
    for (const operation of operations) {
      const placeholders = operation.path.match(/(?<=\{)\w+/g) ?? [];
      expect(listParameterNames(operation, "path").sort(), operation.path).toEqual(
        placeholders.sort(),
      );
    }
  });

  it("lists query parameters for each endpoint that has a query schema", () => {
    const incompleteOperations = operations.filter(
      (operation) =>
        endpoints[operation.operationId].query &&
        listParameterNames(operation, "query").length === 0,
    );

    expect(incompleteOperations).toEqual([]);
  });

  it.each([
    ["listAddresses", { name: "q", in: "query", required: true }],
    [
      "listAddresses",
      { name: "limit", required: false, schema: { type: "integer", maximum: 100, default: 20 } },
    ],
    ["uploadMedia", { name: "id", in: "path", required: true, schema: { format: "uuid" } }],
    ["uploadMedia", { name: "idempotency-key", in: "header", required: false }],
  ])("gives %s the parameter %j", (operationId, expected) => {
    const { parameters } = getOperation(operationId);

    expect(parameters.find(({ name }) => name === expected.name)).toMatchObject(expected);
  });

  it("describes a JSON body as the client sends it", () => {
    expect(getOperation("logIn").requestBody).toMatchObject({
      required: true,
      content: {
        "application/json": {
          schema: { properties: { email: { type: "string" } }, required: ["email", "password"] },
        },
      },
    });
  });

  it("marks a body without required fields as optional", () => {
    expect(getOperation("updateCurrentUser").requestBody.required).toBe(false);
  });

  it("describes an upload as the multipart field file", () => {
    const { content } = getOperation("uploadMedia").requestBody;

    expect(content["multipart/form-data"].schema.required).toEqual(["file"]);
  });

  it("describes a JSON response under its status", () => {
    const { schema } = getOperation("signUp").responses[201].content["application/json"];

    expect(schema.required).toEqual(["accessToken", "refreshToken", "user"]);
  });

  it("describes a page by its media type", () => {
    expect(getOperation("returnToPayout").responses[200].content).toEqual({ "text/html": {} });
  });

  it("gives a 204 response no content", () => {
    expect(getOperation("logOut").responses[204]).not.toHaveProperty("content");
  });

  it.each([
    ["logIn", []],
    ["getCurrentUser", [{ accessToken: [] }]],
  ])("gives %s the security requirement %j", (operationId, expected) => {
    expect(getOperation(operationId).security).toEqual(expected);
  });

  it.each([
    ["checkHealth", ["200", "default"]],
    ["listCities", ["200", "401", "422", "default"]],
    ["uploadMedia", ["201", "401", "403", "413", "422", "default"]],
  ])("gives %s the responses %j", (operationId, expected) => {
    expect(Object.keys(getOperation(operationId).responses)).toEqual(expected);
  });

  it("describes a problem under the media type that the server sends", async () => {
    const response = await createApiClient(server).get("/me");

    expect(
      getOperation("getCurrentUser").responses[response.status].content[response.type],
    ).toEqual({
      schema: { $ref: "#/components/schemas/Problem" },
    });
  });
});
