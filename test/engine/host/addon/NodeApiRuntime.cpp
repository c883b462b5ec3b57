#include "NodeApiRuntime.h"

namespace host {

/** Node-API references accept only objects, so a string is held as UTF-8 text. */
struct NodeApiRuntime::Handle final : PointerValue {
  Handle(NodeApiRuntime& runtime, napi_ref reference, std::string text)
      : runtime(runtime), reference(reference), text(std::move(text)) {}

  void invalidate() noexcept override {
    // Node-API is valid on the JavaScript thread only; a handle released on another thread leaks.
    if (reference && std::this_thread::get_id() == runtime.javaScriptThreadId_) {
      napi_delete_reference(runtime.env_, reference);
    }
    delete this;
  }

  static const Handle& from(const PointerValue* value) { return *static_cast<const Handle*>(value); }

  NodeApiRuntime& runtime;
  napi_ref reference;
  std::string text;
};

struct NodeApiRuntime::HostFunction {
  NodeApiRuntime& runtime;
  HostFunctionType body;
};

NodeApiRuntime::NodeApiRuntime(napi_env env, napi_value globalObject) : env_(env) {
  global_ = createObjectHandle(globalObject);
}

// Errors

void NodeApiRuntime::checkStatus(napi_status status) const {
  if (status == napi_ok) return;
  bool hasException = false;
  napi_is_exception_pending(env_, &hasException);
  if (!hasException) throw JSINativeException("Node-API call failed: status=" + std::to_string(status));
  auto& runtime = const_cast<NodeApiRuntime&>(*this);
  throw JSError(runtime, runtime.toJsi(callApi(napi_get_and_clear_last_exception)));
}

void NodeApiRuntime::rethrowInJavaScript() {
  try {
    throw;
  } catch (const JSError& error) {
    napi_throw(env_, valueToNapi(error.value()));
  } catch (const std::exception& error) {
    napi_throw_error(env_, nullptr, error.what());
  }
}

// Conversion

Runtime::PointerValue* NodeApiRuntime::createObjectHandle(napi_value object) {
  return new Handle(*this, callApi<napi_ref>(napi_create_reference, object, 1), "");
}

Runtime::PointerValue* NodeApiRuntime::createTextHandle(std::string text) {
  return new Handle(*this, nullptr, std::move(text));
}

napi_value NodeApiRuntime::handleToNapi(const PointerValue* value) const {
  const Handle& handle = Handle::from(value);
  return handle.reference ? callApi(napi_get_reference_value, handle.reference)
                          : callApi(napi_create_string_utf8, handle.text.data(), handle.text.size());
}

napi_value NodeApiRuntime::pointerToNapi(const Pointer& pointer) const {
  return handleToNapi(getPointerValue(pointer));
}

napi_value NodeApiRuntime::valueToNapi(const Value& value) const {
  if (value.isUndefined()) return callApi(napi_get_undefined);
  if (value.isNull()) return callApi(napi_get_null);
  if (value.isBool()) return callApi(napi_get_boolean, value.getBool());
  if (value.isNumber()) return callApi(napi_create_double, value.getNumber());
  return handleToNapi(getPointerValue(value));
}

std::vector<napi_value> NodeApiRuntime::valuesToNapi(const Value* values, size_t count) const {
  std::vector<napi_value> result;
  for (size_t index = 0; index < count; index++) result.push_back(valueToNapi(values[index]));
  return result;
}

Value NodeApiRuntime::toJsi(napi_value value) {
  const auto type = callApi<napi_valuetype>(napi_typeof, value);
  switch (type) {
    case napi_undefined:
      return Value::undefined();
    case napi_null:
      return Value::null();
    case napi_boolean:
      return callApi<bool>(napi_get_value_bool, value);
    case napi_number:
      return callApi<double>(napi_get_value_double, value);
    case napi_string: {
      std::string text(callApi<size_t>(napi_get_value_string_utf8, value, nullptr, 0), '\0');
      callApi<size_t>(napi_get_value_string_utf8, value, text.data(), text.size() + 1);
      return make<String>(createTextHandle(std::move(text)));
    }
    case napi_object:
    case napi_function:
      return make<Object>(createObjectHandle(value));
    default:
      throw JSINativeException("Unsupported napi_valuetype: " + std::to_string(type));
  }
}

// Strings and property names

Runtime::PointerValue* NodeApiRuntime::cloneString(const PointerValue* value) {
  return createTextHandle(Handle::from(value).text);
}

Runtime::PointerValue* NodeApiRuntime::clonePropNameID(const PointerValue* value) {
  return cloneString(value);
}

PropNameID NodeApiRuntime::createPropNameIDFromAscii(const char* text, size_t length) {
  return make<PropNameID>(createTextHandle({text, length}));
}

PropNameID NodeApiRuntime::createPropNameIDFromUtf8(const uint8_t* text, size_t length) {
  return createPropNameIDFromAscii(reinterpret_cast<const char*>(text), length);
}

PropNameID NodeApiRuntime::createPropNameIDFromString(const String& text) {
  return make<PropNameID>(createTextHandle(utf8(text)));
}

String NodeApiRuntime::createStringFromAscii(const char* text, size_t length) {
  return make<String>(createTextHandle({text, length}));
}

String NodeApiRuntime::createStringFromUtf8(const uint8_t* text, size_t length) {
  return createStringFromAscii(reinterpret_cast<const char*>(text), length);
}

std::string NodeApiRuntime::utf8(const PropNameID& name) { return Handle::from(getPointerValue(name)).text; }

std::string NodeApiRuntime::utf8(const String& text) { return Handle::from(getPointerValue(text)).text; }

bool NodeApiRuntime::compare(const PropNameID& left, const PropNameID& right) { return utf8(left) == utf8(right); }

// Objects

Object NodeApiRuntime::global() { return make<Object>(cloneObject(global_)); }

Runtime::PointerValue* NodeApiRuntime::cloneObject(const PointerValue* value) {
  return createObjectHandle(handleToNapi(value));
}

Object NodeApiRuntime::createObject() { return make<Object>(createObjectHandle(callApi(napi_create_object))); }

Value NodeApiRuntime::getByKey(const Object& object, const Pointer& key) {
  return toJsi(callApi(napi_get_property, pointerToNapi(object), pointerToNapi(key)));
}

bool NodeApiRuntime::hasKey(const Object& object, const Pointer& key) {
  return callApi<bool>(napi_has_property, pointerToNapi(object), pointerToNapi(key));
}

void NodeApiRuntime::setByKey(const Object& object, const Pointer& key, const Value& value) {
  checkStatus(napi_set_property(env_, pointerToNapi(object), pointerToNapi(key), valueToNapi(value)));
}

// Arrays

bool NodeApiRuntime::isArray(const Object& object) const { return callApi<bool>(napi_is_array, pointerToNapi(object)); }

Array NodeApiRuntime::createArray(size_t length) {
  return make<Object>(createObjectHandle(callApi(napi_create_array_with_length, length))).getArray(*this);
}

size_t NodeApiRuntime::size(const Array& array) { return callApi<uint32_t>(napi_get_array_length, pointerToNapi(array)); }

Value NodeApiRuntime::getValueAtIndex(const Array& array, size_t index) {
  return toJsi(callApi(napi_get_element, pointerToNapi(array), index));
}

void NodeApiRuntime::setValueAtIndexImpl(const Array& array, size_t index, const Value& value) {
  checkStatus(napi_set_element(env_, pointerToNapi(array), index, valueToNapi(value)));
}

// Functions

bool NodeApiRuntime::isFunction(const Object& object) const {
  return callApi<napi_valuetype>(napi_typeof, pointerToNapi(object)) == napi_function;
}

napi_value NodeApiRuntime::callHostFunction(napi_env env, napi_callback_info info) {
  size_t count = 0;
  void* data;
  napi_get_cb_info(env, info, &count, nullptr, nullptr, &data);
  std::vector<napi_value> rawArguments(count);
  napi_get_cb_info(env, info, &count, rawArguments.data(), nullptr, nullptr);

  auto& [runtime, body] = *static_cast<HostFunction*>(data);
  try {
    std::vector<Value> arguments;
    for (napi_value argument : rawArguments) arguments.push_back(runtime.toJsi(argument));
    return runtime.valueToNapi(body(runtime, Value::undefined(), arguments.data(), count));
  } catch (...) {
    runtime.rethrowInJavaScript();
    return nullptr;
  }
}

Function NodeApiRuntime::createFunctionFromHostFunction(const PropNameID& name, unsigned, HostFunctionType body) {
  auto* data = new HostFunction{*this, std::move(body)};
  napi_value function = callApi(napi_create_function, utf8(name).c_str(), NAPI_AUTO_LENGTH, callHostFunction, data);
  const auto deleteData = [](napi_env, void* pointer, void*) { delete static_cast<HostFunction*>(pointer); };
  checkStatus(napi_add_finalizer(env_, function, data, deleteData, nullptr, nullptr));
  return make<Object>(createObjectHandle(function)).getFunction(*this);
}

Value NodeApiRuntime::call(const Function& function, const Value& receiver, const Value* arguments, size_t count) {
  return toJsi(callApi(napi_call_function, valueToNapi(receiver), pointerToNapi(function), count,
                       valuesToNapi(arguments, count).data()));
}

Value NodeApiRuntime::callAsConstructor(const Function& function, const Value* arguments, size_t count) {
  return toJsi(callApi(napi_new_instance, pointerToNapi(function), count, valuesToNapi(arguments, count).data()));
}

}  // namespace host
