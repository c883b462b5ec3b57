#pragma once

#include <jsi/jsi.h>
#include <node_api.h>

#include <string>
#include <thread>
#include <vector>

namespace host {

using namespace facebook::jsi;

#define UNSUPPORTED \
  override { throw JSINativeException(std::string("NodeApiRuntime does not implement ") + __func__); }

/** The subset of jsi::Runtime that llama.rn calls, implemented on Node-API. */
class NodeApiRuntime final : public Runtime {
 public:
  NodeApiRuntime(napi_env env, napi_value globalObject);

  /** Call in a catch block: turns the current C++ exception into a pending JavaScript one. */
  void rethrowInJavaScript();

  Object global() override;
  std::string description() override { return "NodeApiRuntime"; }
  bool isInspectable() override { return false; }
  void setExternalMemoryPressure(const Object&, size_t) override {}

  PointerValue* cloneString(const PointerValue*) override;
  PointerValue* clonePropNameID(const PointerValue*) override;
  PointerValue* cloneObject(const PointerValue*) override;

  PropNameID createPropNameIDFromAscii(const char*, size_t) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t*, size_t) override;
  PropNameID createPropNameIDFromString(const String&) override;
  String createStringFromAscii(const char*, size_t) override;
  String createStringFromUtf8(const uint8_t*, size_t) override;
  std::string utf8(const PropNameID&) override;
  std::string utf8(const String&) override;
  bool compare(const PropNameID&, const PropNameID&) override;

  Object createObject() override;
  Value getProperty(const Object& object, const PropNameID& key) override { return getByKey(object, key); }
  Value getProperty(const Object& object, const String& key) override { return getByKey(object, key); }
  bool hasProperty(const Object& object, const PropNameID& key) override { return hasKey(object, key); }
  bool hasProperty(const Object& object, const String& key) override { return hasKey(object, key); }
  void setPropertyValue(const Object& object, const PropNameID& key, const Value& value) override { setByKey(object, key, value); }
  void setPropertyValue(const Object& object, const String& key, const Value& value) override { setByKey(object, key, value); }

  bool isArray(const Object&) const override;
  Array createArray(size_t) override;
  size_t size(const Array&) override;
  Value getValueAtIndex(const Array&, size_t) override;
  void setValueAtIndexImpl(const Array&, size_t, const Value&) override;

  bool isFunction(const Object&) const override;
  Function createFunctionFromHostFunction(const PropNameID&, unsigned, HostFunctionType) override;
  Value call(const Function&, const Value&, const Value*, size_t) override;
  Value callAsConstructor(const Function&, const Value*, size_t) override;

  Value evaluateJavaScript(const std::shared_ptr<const Buffer>&, const std::string&) UNSUPPORTED
  std::shared_ptr<const PreparedJavaScript> prepareJavaScript(const std::shared_ptr<const Buffer>&, std::string) UNSUPPORTED
  Value evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript>&) UNSUPPORTED
  void queueMicrotask(const Function&) UNSUPPORTED
  bool drainMicrotasks(int) UNSUPPORTED
  PointerValue* cloneSymbol(const PointerValue*) UNSUPPORTED
  PointerValue* cloneBigInt(const PointerValue*) UNSUPPORTED
  PropNameID createPropNameIDFromSymbol(const Symbol&) UNSUPPORTED
  std::string symbolToString(const Symbol&) UNSUPPORTED
  BigInt createBigIntFromInt64(int64_t) UNSUPPORTED
  BigInt createBigIntFromUint64(uint64_t) UNSUPPORTED
  bool bigintIsInt64(const BigInt&) UNSUPPORTED
  bool bigintIsUint64(const BigInt&) UNSUPPORTED
  uint64_t truncate(const BigInt&) UNSUPPORTED
  String bigintToString(const BigInt&, int) UNSUPPORTED
  Object createObject(std::shared_ptr<HostObject>) UNSUPPORTED
  std::shared_ptr<HostObject> getHostObject(const Object&) UNSUPPORTED
  HostFunctionType& getHostFunction(const Function&) UNSUPPORTED
  bool hasNativeState(const Object&) UNSUPPORTED
  std::shared_ptr<NativeState> getNativeState(const Object&) UNSUPPORTED
  void setNativeState(const Object&, std::shared_ptr<NativeState>) UNSUPPORTED
  bool isArrayBuffer(const Object&) const UNSUPPORTED
  bool isHostObject(const Object&) const UNSUPPORTED
  bool isHostFunction(const Function&) const UNSUPPORTED
  Array getPropertyNames(const Object&) UNSUPPORTED
  WeakObject createWeakObject(const Object&) UNSUPPORTED
  Value lockWeakObject(const WeakObject&) UNSUPPORTED
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer>) UNSUPPORTED
  size_t size(const ArrayBuffer&) UNSUPPORTED
  uint8_t* data(const ArrayBuffer&) UNSUPPORTED
  bool strictEquals(const Symbol&, const Symbol&) const UNSUPPORTED
  bool strictEquals(const BigInt&, const BigInt&) const UNSUPPORTED
  bool strictEquals(const String&, const String&) const UNSUPPORTED
  bool strictEquals(const Object&, const Object&) const UNSUPPORTED
  bool instanceOf(const Object&, const Function&) UNSUPPORTED

 private:
  struct Handle;
  struct HostFunction;

  /** Calls a Node-API function whose last parameter receives the result; throws on failure. */
  template <typename Result = napi_value, typename ApiFunction, typename... Arguments>
  Result callApi(ApiFunction function, Arguments... arguments) const {
    Result result;
    checkStatus(function(env_, arguments..., &result));
    return result;
  }
  void checkStatus(napi_status) const;

  PointerValue* createObjectHandle(napi_value);
  PointerValue* createTextHandle(std::string);
  napi_value handleToNapi(const PointerValue*) const;
  napi_value pointerToNapi(const Pointer&) const;
  napi_value valueToNapi(const Value&) const;
  std::vector<napi_value> valuesToNapi(const Value*, size_t) const;
  Value toJsi(napi_value);

  Value getByKey(const Object&, const Pointer&);
  bool hasKey(const Object&, const Pointer&);
  void setByKey(const Object&, const Pointer&, const Value&);
  static napi_value callHostFunction(napi_env, napi_callback_info);

  napi_env env_;
  std::thread::id javaScriptThreadId_ = std::this_thread::get_id();
  PointerValue* global_;
};

#undef UNSUPPORTED

}  // namespace host
