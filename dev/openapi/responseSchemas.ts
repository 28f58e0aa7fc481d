import path from 'node:path';
import ts from 'typescript';

export type JsonSchema = Record<string, unknown>;

interface ResponseSchemas {
  byEndpoint: Record<string, JsonSchema>;
  /** The named interfaces that `byEndpoint` refers to. */
  components: Record<string, JsonSchema>;
}

const TYPES_FILE = path.join(import.meta.dirname, 'responseTypes.ts');

/** Keyed by the template literal type's fixed parts, joined with `#`. */
const TEMPLATE_SCHEMAS: Record<string, JsonSchema> = {
  '#.#': { type: 'string', pattern: '^-?\\d+\\.\\d{2}$' },
  '#-#': { type: 'string', pattern: '^\\d{4}-\\d{2}$' },
  '#-#-#': { type: 'string', format: 'date' },
};

function convertPrimitive(type: ts.Type): JsonSchema | undefined {
  if (type.isLiteral()) return { const: type.value };
  if (type.flags & ts.TypeFlags.TemplateLiteral)
    return TEMPLATE_SCHEMAS[(type as ts.TemplateLiteralType).texts.join('#')];
  if (type.flags & ts.TypeFlags.String) return { type: 'string' };
  if (type.flags & ts.TypeFlags.Number) return { type: 'number' };
  if (type.flags & ts.TypeFlags.BooleanLike) return { type: 'boolean' };
  if (type.flags & ts.TypeFlags.Null) return { type: 'null' };
  return undefined;
}

function createConverter(checker: ts.TypeChecker, components: ResponseSchemas['components']) {
  function convertUnion(union: ts.UnionType): JsonSchema {
    const members = union.types.filter(member => !(member.flags & ts.TypeFlags.Undefined));
    const literals = members
      .filter(member => member.isLiteral())
      .map(member => member.value as string | number);
    // `boolean` is a union of two members that convert to the same schema.
    const otherSchemas = new Set(
      members
        .filter(member => !member.isLiteral())
        .map(member => JSON.stringify(convertType(member))),
    );
    const schemas = [
      ...(literals.length > 0 ? [{ enum: literals.sort() }] : []),
      ...[...otherSchemas].sort().map(text => JSON.parse(text) as JsonSchema),
    ];
    return schemas.length === 1 ? { ...schemas[0] } : { anyOf: schemas };
  }

  function convertProperty(property: ts.Symbol): JsonSchema {
    const description = ts.displayPartsToString(property.getDocumentationComment(checker));
    return {
      ...convertType(checker.getTypeOfSymbol(property)),
      ...(description && { description }),
    };
  }

  function convertObject(type: ts.Type): JsonSchema {
    const valueType = type.getStringIndexType();
    if (valueType) return { type: 'object', additionalProperties: convertType(valueType) };
    const properties = type
      .getProperties()
      .toSorted((first, second) => (first.name < second.name ? -1 : 1));
    return {
      type: 'object',
      properties: Object.fromEntries(
        properties.map(property => [property.name, convertProperty(property)]),
      ),
      required: properties
        .filter(({ flags }) => !(flags & ts.SymbolFlags.Optional))
        .map(({ name }) => name),
    };
  }

  function convertType(type: ts.Type): JsonSchema {
    const primitive = convertPrimitive(type);
    if (primitive) return primitive;
    if (type.isUnion()) return convertUnion(type);
    const elementType = type.getNumberIndexType();
    if (elementType) return { type: 'array', items: convertType(elementType) };
    if (!type.isClassOrInterface()) return convertObject(type);

    const { name } = type.symbol;
    if (!(name in components)) {
      // Reserved first, so that a recursive interface terminates.
      components[name] = {};
      components[name] = convertObject(type);
    }
    return { $ref: `#/components/schemas/${name}` };
  }

  return convertType;
}

/** Responses exist only as TypeScript types, so their schemas are read from the compiler. */
export function readResponseSchemas(): ResponseSchemas {
  const program = ts.createProgram([TYPES_FILE], {
    strict: true,
    types: [],
    moduleResolution: ts.ModuleResolutionKind.Bundler,
  });
  const checker = program.getTypeChecker();
  const declaration = program.getSourceFile(TYPES_FILE)?.statements.find(ts.isTypeAliasDeclaration);
  if (!declaration) throw new Error(`${TYPES_FILE} declares no type alias`);

  const components: ResponseSchemas['components'] = {};
  const convertType = createConverter(checker, components);
  const properties = checker.getTypeAtLocation(declaration).getProperties();
  const entries = properties.map(
    property => [property.name, convertType(checker.getTypeOfSymbol(property))] as const,
  );
  return { byEndpoint: Object.fromEntries(entries), components };
}
