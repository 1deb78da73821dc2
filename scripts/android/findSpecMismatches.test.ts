import { findSpecMismatches } from './findSpecMismatches';

const SPEC = `
public abstract class NativeSampleSpec extends ReactContextBaseJavaModule {
  protected final void emitOnLevel(double value) {}
  public abstract boolean writeText(double offset, @Nullable String text);
}`;

const MODULE = `
class SampleModule(context: ReactApplicationContext) : NativeSampleSpec(context) {
    override fun initialize() { emitOnLevel(0.0) }
    override fun writeText(
        offset: Double,
        text: String?,
    ): Boolean = true
}`;

test('accepts a module that matches its spec', () => {
  expect(findSpecMismatches(SPEC, MODULE, '')).toEqual([]);
});

test.each([
  ['parameter name', 'offset:', 'index:'],
  ['parameter type', 'Double', 'Int'],
  ['nullability', 'String?', 'String'],
  ['return type', ': Boolean', ''],
])('reports a different %s', (_difference, original, replacement) => {
  const moduleSource = MODULE.replace(original, replacement);

  expect(findSpecMismatches(SPEC, moduleSource, '')).toEqual([
    'missing override fun writeText(offset: Double, text: String?): Boolean',
  ]);
});

test('reports an override that no supertype declares', () => {
  const moduleSource = MODULE.replace('initialize', 'onStarted');

  expect(findSpecMismatches(SPEC, moduleSource, '')).toEqual([
    'onStarted overrides nothing',
  ]);
});

test('accepts an override of a project interface', () => {
  const moduleSource = MODULE.replace('initialize', 'onStarted');
  const projectSource = 'interface Listener { fun onStarted() }';

  expect(findSpecMismatches(SPEC, moduleSource, projectSource)).toEqual([]);
});

test('reports a misspelled emitter', () => {
  const moduleSource = MODULE.replace('emitOnLevel', 'emitOnLevels');

  expect(findSpecMismatches(SPEC, moduleSource, '')).toEqual([
    'emitOnLevel is never called',
    'emitOnLevels is not in the spec',
  ]);
});
