const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

/** Methods that a module inherits from `BaseJavaModule` or `LifecycleEventListener`. */
const FRAMEWORK_METHODS = [
  'initialize',
  'invalidate',
  'onHostResume',
  'onHostPause',
  'onHostDestroy',
];

interface Method {
  name: string;
  /** In Kotlin syntax, with an explicit return type. */
  signature: string;
}

function createMethod(
  name: string,
  parameters: string[],
  returnType: string,
): Method {
  return {
    name,
    signature: `${name}(${parameters.join(', ')}): ${returnType}`,
  };
}

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(parameter => parameter !== '');
}

/** Turns "@Nullable String text" into the name "text" and the type "String?". */
function convertDeclaration(javaDeclaration: string): {
  name: string;
  type: string;
} {
  const [name, javaType, annotation] = javaDeclaration.split(' ').reverse();
  const nullableSuffix = annotation === '@Nullable' ? '?' : '';
  return { name, type: (KOTLIN_TYPES[javaType] ?? javaType) + nullableSuffix };
}

function parseAbstractMethods(javaSource: string): Method[] {
  const matches = javaSource.matchAll(/public abstract ([^(\n]+)\((.*)\);/g);
  return [...matches].map(([, declaration, parameterList]) => {
    const method = convertDeclaration(declaration);
    const parameters = splitParameters(parameterList)
      .map(convertDeclaration)
      .map(({ name, type }) => `${name}: ${type}`);
    return createMethod(method.name, parameters, method.type);
  });
}

function parseOverrides(kotlinSource: string): Method[] {
  const matches = kotlinSource.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g,
  );
  return [...matches].map(([, name, parameterList, returnType = 'Unit']) =>
    createMethod(name, splitParameters(parameterList), returnType),
  );
}

function listInterfaceMethodNames(kotlinSource: string): string[] {
  const interfaces = kotlinSource.match(/interface \w+ \{[^}]*\}/g) ?? [];
  return interfaces.flatMap(body => body.match(/(?<=fun )\w+/g) ?? []);
}

function listEmitters(source: string): string[] {
  return source.match(/\bemitOn\w+/g) ?? [];
}

function subtractValues(values: string[], excludedValues: string[]): string[] {
  return values.filter(value => !excludedValues.includes(value));
}

/**
 * Compares a Kotlin module with the Java class that codegen generates for its spec.
 * `projectSource` holds the Kotlin interfaces that the module can also implement.
 */
export function findSpecMismatches(
  specSource: string,
  moduleSource: string,
  projectSource: string,
): string[] {
  const abstractMethods = parseAbstractMethods(specSource);
  const overrides = parseOverrides(moduleSource);
  const missingSignatures = subtractValues(
    abstractMethods.map(method => method.signature),
    overrides.map(method => method.signature),
  );
  const unknownOverrides = subtractValues(
    overrides.map(method => method.name),
    [
      ...abstractMethods.map(method => method.name),
      ...listInterfaceMethodNames(projectSource),
      ...FRAMEWORK_METHODS,
    ],
  );
  const declaredEmitters = listEmitters(specSource);
  const calledEmitters = listEmitters(moduleSource);
  return [
    ...missingSignatures.map(signature => `missing override fun ${signature}`),
    ...unknownOverrides.map(name => `${name} overrides nothing`),
    ...subtractValues(declaredEmitters, calledEmitters).map(
      name => `${name} is never called`,
    ),
    ...subtractValues(calledEmitters, declaredEmitters).map(
      name => `${name} is not in the spec`,
    ),
  ];
}
